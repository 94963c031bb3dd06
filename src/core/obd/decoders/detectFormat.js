import { decodeReply } from './decodeReply'

const HEADER_LAYOUTS = ['can11', 'can29', 'legacy']

/**
 * Finds the format in which `replyText` decodes without damage. Clones acknowledge settings that
 * they ignore and misreport the protocol, so `expectedFormat` is only the first to be tried.
 *
 * @returns {import('../protocol/frames').ReplyFormat|null}
 */
export function detectFormat(replyText, command, expectedFormat) {
  const { protocol } = expectedFormat
  const candidates = [
    expectedFormat,
    ...[protocol, ...HEADER_LAYOUTS].map(layout => ({ protocol: layout, hasHeaders: true })),
    { protocol, hasHeaders: false }
  ]
  const format = candidates.find(candidate => {
    const { isDamaged, answers, refusals } = decodeReply(replyText, command, candidate)
    return !isDamaged && answers.length + refusals.length > 0
  })
  return format ?? null
}
