import { createSerialQueue } from '../../tools/serialQueue'

// Bounds one transaction, and with it the cost of each retry while the disk is full.
const MAX_BATCH_POINT_COUNT = 100

/** Writes one trip incrementally. Points that fail to save are kept for the next attempt. */
export function createTripWriter(repository) {
  const enqueue = createSerialQueue()
  const unsavedPoints = []
  let savedPointCount = 0
  let hasRow = false

  async function saveBatches(trip, provisionalPoints) {
    let isLastBatch = false
    while (!isLastBatch) {
      const batch = unsavedPoints.slice(0, MAX_BATCH_POINT_COUNT)
      isLastBatch = batch.length === unsavedPoints.length
      await repository.saveProgress({
        trip,
        isNew: !hasRow,
        firstPointIndex: savedPointCount,
        points: isLastBatch ? [...batch, ...provisionalPoints] : batch
      })
      hasRow = true
      savedPointCount += batch.length
      unsavedPoints.splice(0, batch.length)
    }
  }

  return {
    /** Appends the `settled` points and replaces the `provisional` ones. Resolves to success. */
    saveTrip: (trip, { settled, provisional }) =>
      enqueue(async () => {
        unsavedPoints.push(...settled)
        try {
          await saveBatches(trip, provisional)
          return true
        } catch {
          return false
        }
      }),

    hasRow: () => hasRow
  }
}
