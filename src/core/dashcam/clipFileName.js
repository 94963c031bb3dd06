const FILE_NAME_PATTERN = /^glowline-(\d{4}-\d\d-\d\d)T(\d\d)-(\d\d)-(\d\d)-(\d{3})Z-/

/**
 * The name carries the start time in UTC, so that a file without a row keeps it. `suffix` keeps the
 * name unique when the clock is set back.
 */
export function formatClipFileName({ startedAt, suffix, extension }) {
  const timestamp = new Date(startedAt).toISOString().replace(/[:.]/g, '-')
  return `glowline-${timestamp}-${suffix}.${extension}`
}

/** Returns the start time in `fileName`, or null if it has none. */
export function parseClipStartTime(fileName) {
  const match = FILE_NAME_PATTERN.exec(fileName)
  if (!match) return null
  const [, date, hours, minutes, seconds, milliseconds] = match
  const startedAt = Date.parse(`${date}T${hours}:${minutes}:${seconds}.${milliseconds}Z`)
  return Number.isNaN(startedAt) ? null : startedAt
}
