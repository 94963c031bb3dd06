/** Tracks the clip files that are in use. Eviction and reconciliation skip a held file. */
export function createFileHolds() {
  const holds = new Set()
  return {
    /** Returns the function that releases this hold. A file can have several. */
    acquire(...paths) {
      const hold = { paths }
      holds.add(hold)
      return () => {
        holds.delete(hold)
      }
    },
    getHeldPaths: () => [...holds].flatMap(hold => hold.paths)
  }
}
