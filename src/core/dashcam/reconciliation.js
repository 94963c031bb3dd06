/**
 * Compares the clip `rows` with the `files` on disk, leaving out `heldPaths`. Returns the ids of the
 * rows that may not describe their file, and the names of the files with no row, oldest first.
 */
export function findClipMismatches({ rows, files, heldPaths }) {
  const sizesByPath = new Map(files.map(file => [file.name, file.sizeBytes]))
  const knownPaths = new Set([...rows.map(row => row.path), ...heldPaths])

  function isRowStale({ path, state, sizeBytes }) {
    if (heldPaths.includes(path)) return false
    return state === 'recording' || state === 'missing' || sizesByPath.get(path) !== sizeBytes
  }

  return {
    staleClipIds: rows.filter(isRowStale).map(row => row.id),
    orphanPaths: [...sizesByPath.keys()].filter(path => !knownPaths.has(path)).sort()
  }
}
