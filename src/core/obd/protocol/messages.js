import { FIRST_FRAME_DATA_BYTE_COUNT } from './frames'
import { FRAME_DATA_BYTE_COUNT } from './protocols'

/**
 * @typedef {object} Message
 * @property {string|null} moduleId
 * @property {number[]} bytes From the service byte on.
 * @property {boolean} isTruncated Frames were lost, and `bytes` is the part before the gap.
 */

const SEQUENCE_NUMBER_COUNT = 16

function getMissingByteCount(assembly) {
  return assembly.messageLength - assembly.bytes.length
}

function isNextFrame(assembly, frame) {
  const missingByteCount = getMissingByteCount(assembly)
  return (
    missingByteCount > 0 &&
    frame.sequenceNumber === assembly.frameCount % SEQUENCE_NUMBER_COUNT &&
    frame.data.length >= Math.min(missingByteCount, FRAME_DATA_BYTE_COUNT)
  )
}

function finishMessage({ moduleId, messageLength, frameCount, bytes }, isReplyDamaged) {
  // In a damaged reply without headers, a consecutive frame may come from another module.
  const mayBeMixed = isReplyDamaged && moduleId === null && frameCount > 1
  const trustedBytes = bytes.slice(0, mayBeMixed ? FIRST_FRAME_DATA_BYTE_COUNT : messageLength)
  return { moduleId, bytes: trustedBytes, isTruncated: trustedBytes.length < messageLength }
}

/**
 * Joins each module's frames into its messages, in the order in which they started.
 *
 * @param {(import('./frames').Frame|null)[]} frames
 * @returns {{ messages: Message[], isDamaged: boolean }}
 */
export function assembleMessages(frames) {
  const assemblies = []
  const openAssemblyByModuleId = new Map()
  let hasInvalidFrame = frames.includes(null)

  for (const frame of frames.filter(Boolean)) {
    const { type, moduleId, data, messageLength = data.length } = frame
    if (type !== 'consecutive') {
      const assembly = { moduleId, messageLength, frameCount: 1, bytes: [...data] }
      assemblies.push(assembly)
      if (type === 'first') openAssemblyByModuleId.set(moduleId, assembly)
      continue
    }
    const assembly = openAssemblyByModuleId.get(moduleId)
    if (assembly && isNextFrame(assembly, frame)) {
      assembly.bytes.push(...data)
      assembly.frameCount++
    } else {
      hasInvalidFrame = true
      openAssemblyByModuleId.delete(moduleId)
    }
  }

  const isDamaged =
    hasInvalidFrame || assemblies.some(assembly => getMissingByteCount(assembly) > 0)
  return { messages: assemblies.map(assembly => finishMessage(assembly, isDamaged)), isDamaged }
}
