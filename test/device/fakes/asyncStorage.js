// Fake of the default export of @react-native-async-storage/async-storage.
const values = new Map()

export default {
  getItem: async key => values.get(key) ?? null,
  async setItem(key, text) {
    values.set(key, text)
  },
  async removeItem(key) {
    values.delete(key)
  }
}

export const asyncStorageFake = { reset: () => values.clear() }
