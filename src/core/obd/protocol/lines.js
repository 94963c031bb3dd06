import { normaliseCommand } from './requests'

export const PROMPT = '>'

// In order of precedence, for a reply that holds several.
const ADAPTER_ERRORS = [
  ['BUFFER_FULL', /BUFFER ?FULL/i],
  ['DATA_ERROR', /(DATA|RX) ?ERROR/i],
  ['BUS_INIT_ERROR', /BUS ?INIT[:. ]*ERROR|^ERROR$/i],
  ['UNABLE_TO_CONNECT', /UNABLE ?TO ?CONNECT/i],
  ['CAN_ERROR', /CAN ?ERROR/i],
  ['BUS_BUSY', /BUS ?BUSY/i],
  ['BUS_ERROR', /(BUS|FB) ?ERROR/i],
  ['ADAPTER_ERROR', /ERR\d\d|LV ?RESET|(ACT|LP) ?ALERT/i],
  ['STOPPED', /STOPPED/i],
  ['NO_DATA', /NO ?DATA/i],
  ['UNKNOWN_COMMAND', /^\?$/]
]

const PROGRESS_TEXT = /^(SEARCHING|BUS ?INIT(?![:. ]*ERROR)[:. ]*(OK)?|[. ])+/i
const PRINTABLE_SPAN = /[!-~](.*[!-~])?/
const FRAME_START = /^[0-9A-F]{2}/i
const ADAPTER_VERSION = /ELM ?32\d|STN\d{4}|OBD.{0,30}V\d/i

/** Splits a reply into lines, without NULs, noise at line ends, progress text or the prompt. */
export function splitLines(replyText) {
  return replyText
    .replaceAll('\0', '')
    .split(/[\r\n>]/)
    .map(line => PRINTABLE_SPAN.exec(line)?.[0] ?? '')
    .map(line => line.replace(PROGRESS_TEXT, ''))
    .filter(line => line !== '')
}

/** Removes the echo of `command`, which is a line of its own or, on some clones, starts a frame's. */
export function removeEcho(lines, command) {
  const echo = normaliseCommand(command)
  const startsWithEcho = line => line.startsWith(echo) && FRAME_START.test(line.slice(echo.length))
  return lines
    .filter(line => normaliseCommand(line) !== echo)
    .map((line, index) => (index === 0 && startsWithEcho(line) ? line.slice(echo.length) : line))
}

/** Returns the name of the error that the adapter reports in `lines`, or null. */
export function findAdapterError(lines) {
  const match = ADAPTER_ERRORS.find(([, pattern]) => lines.some(line => pattern.test(line)))
  return match?.[0] ?? null
}

/** Returns the line in which the adapter names itself, or null. */
export function findAdapterVersion(lines) {
  return lines.find(line => ADAPTER_VERSION.test(line)) ?? null
}

export function isVersionCommand(command) {
  return ['ATZ', 'ATWS', 'ATI'].includes(normaliseCommand(command))
}

/** Keeps the lines that should be frames. Unrecognised text stays, and counts as damage. */
export function selectFrameLines(lines) {
  return lines.filter(line => line !== 'OK' && findAdapterError([line]) === null)
}
