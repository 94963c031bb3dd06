import {
  findAdapterError,
  findAdapterVersion,
  isVersionCommand,
  PROMPT,
  removeEcho,
  splitLines
} from '../protocol/lines'
import { normaliseCommand } from '../protocol/requests'

// A leading A means that the protocol was found automatically.
const PROTOCOL_NUMBER = /^A?([0-9A-C])$/i

/** Decodes the reply to an AT command into `{ value, error }`, one of which is null. */
export function decodeAdapterReply(replyText, command) {
  if (!replyText.includes(PROMPT)) return { value: null, error: 'INCOMPLETE' }
  const lines = removeEcho(splitLines(replyText), command)

  // A reset often prints noise, which may look like an error, before the version.
  const version = isVersionCommand(command) ? findAdapterVersion(lines) : null
  if (version) return { value: version, error: null }

  const error = lines.length === 0 ? 'INCOMPLETE' : findAdapterError(lines)
  if (error) return { value: null, error }

  const lastLine = lines[lines.length - 1]
  if (normaliseCommand(command) !== 'ATDPN') return { value: lastLine, error: null }
  const match = PROTOCOL_NUMBER.exec(lastLine)
  return match ? { value: match[1], error: null } : { value: null, error: 'WRONG_RESPONSE' }
}
