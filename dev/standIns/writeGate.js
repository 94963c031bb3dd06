/** Every write to the disk passes this gate, which can fail it or simulate a kill before it. */
export function createWriteGate() {
  let writeCount = 0
  let killAtWriteCount = Infinity
  let isDiskFull = false

  return {
    /** Never settles once the process is killed. Deleting a file works on a full disk. */
    async admitWrite({ needsSpace = true } = {}) {
      writeCount++
      if (writeCount >= killAtWriteCount) await new Promise(() => {})
      if (isDiskFull && needsSpace) throw new Error('ENOSPC: database or disk is full')
    },

    controls: {
      getWriteCount: () => writeCount,
      /** Lets `allowedWriteCount` more writes through and blocks every later one for good. */
      killAfterWrites(allowedWriteCount) {
        killAtWriteCount = Math.min(killAtWriteCount, writeCount + allowedWriteCount + 1)
      },
      isKilled: () => writeCount >= killAtWriteCount,
      setDiskFull(isFull) {
        isDiskFull = isFull
      }
    }
  }
}
