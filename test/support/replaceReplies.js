import { decodeReply } from '../../src/core/obd/decoders/decodeReply'

/**
 * Replaces what an OBD2 `session` receives, by command; the simulated car still gets each request.
 * A string replaces every reply, and an array replaces the first replies. The prompt is appended.
 */
export function replaceReplies(session, textsByCommand) {
  const sendRequest = session.request
  const requestCounts = {}
  session.request = async (command, timeoutMs) => {
    const reply = await sendRequest(command, timeoutMs)
    const requestIndex = requestCounts[command] ?? 0
    requestCounts[command] = requestIndex + 1
    const texts = textsByCommand[command]
    const text = Array.isArray(texts) ? texts[requestIndex] : texts
    return text === undefined ? reply : decodeReply(`${text}\r\r>`, command, session)
  }
}
