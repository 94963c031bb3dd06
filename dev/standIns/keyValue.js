export function createKeyValueStandIn({ disk, writeGate }) {
  return {
    getItem: async key => disk.keyValues.get(key) ?? null,

    async setItem(key, text) {
      await writeGate.admitWrite()
      disk.keyValues.set(key, text)
      disk.changes.emit()
    },

    async removeItem(key) {
      await writeGate.admitWrite({ needsSpace: false })
      disk.keyValues.delete(key)
      disk.changes.emit()
    }
  }
}
