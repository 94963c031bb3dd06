const DEFAULT_FREE_BYTES = 48e9

/** Files are `{ content, sizeBytes }` entries of `disk.files`, keyed by path. */
export function createFilesStandIn({ disk, writeGate }) {
  let freeBytes = DEFAULT_FREE_BYTES
  let isListingFailing = false

  const getPath = (directory, name) => `/${directory}/${name}`
  const listPaths = directory =>
    [...disk.files.keys()].filter(path => path.startsWith(getPath(directory, '')))

  async function writeFile(path, file) {
    await writeGate.admitWrite()
    disk.files.set(path, file)
    disk.changes.emit()
  }

  async function deletePath(path) {
    await writeGate.admitWrite({ needsSpace: false })
    disk.files.delete(path)
    disk.changes.emit()
  }

  return {
    getPath,

    // Directories exist only as path prefixes.
    ensureDirectory: async () => {},

    async listFiles(directory) {
      if (isListingFailing) throw new Error(`EIO: cannot list directory "${directory}"`)
      return listPaths(directory).map(path => ({
        name: path.slice(getPath(directory, '').length),
        sizeBytes: disk.files.get(path).sizeBytes
      }))
    },

    getFileSize: async (directory, name) =>
      disk.files.get(getPath(directory, name))?.sizeBytes ?? null,

    writeTextFile: (directory, name, text) =>
      writeFile(getPath(directory, name), {
        content: text,
        sizeBytes: new TextEncoder().encode(text).length
      }),

    deleteFile: (directory, name) => deletePath(getPath(directory, name)),

    async deleteDirectory(directory) {
      for (const path of listPaths(directory)) await deletePath(path)
    },

    getFreeBytes: async () => freeBytes,

    controls: {
      writeFile,
      readFile: path => disk.files.get(path) ?? null,
      /** `null` simulates a failed reading. */
      setFreeBytes(byteCount) {
        freeBytes = byteCount
      },
      resetFreeBytes() {
        freeBytes = DEFAULT_FREE_BYTES
      },
      setListingFailing(isFailing) {
        isListingFailing = isFailing
      }
    }
  }
}
