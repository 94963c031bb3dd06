const BANK_AND_SENSOR_PATTERN = /^(?:B(\d))?(?:S(\d))?$/
const FREE_TEXT_PATTERN = /^\((.+)\)$/

/**
 * Spells out a catalogue position: `B1` is "bank 1", `B1S2` is "bank 1, sensor 2", and text in
 * parentheses stands for itself. Returns null when `token` is not a position.
 */
export function parsePosition(token) {
  const [, bank, sensor] = token.match(BANK_AND_SENSOR_PATTERN) ?? []
  if (bank || sensor) {
    return [bank && `bank ${bank}`, sensor && `sensor ${sensor}`].filter(Boolean).join(', ')
  }
  return token.match(FREE_TEXT_PATTERN)?.[1] ?? null
}
