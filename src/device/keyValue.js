// The default export is excluded from iCloud backup; a store from createAsyncStorage() is not.
import AsyncStorage from '@react-native-async-storage/async-storage'

export function createKeyValue() {
  return {
    getItem: key => AsyncStorage.getItem(key),
    setItem: (key, text) => AsyncStorage.setItem(key, text),
    removeItem: key => AsyncStorage.removeItem(key)
  }
}
