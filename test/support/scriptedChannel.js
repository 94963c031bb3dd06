import { decodeLatin1, encodeLatin1 } from '../../src/core/obd/protocol/bytes'
import { createEmitter } from '../../src/tools/emitter'

/**
 * A channel to a scripted OBD2 adapter. `getChunks(command)` returns the chunks of text that it
 * answers with at once; `receive(text)` delivers more at any time.
 */
export function createScriptedChannel(getChunks = () => []) {
  const bytesEmitter = createEmitter()
  const disconnectEmitter = createEmitter()
  const writes = []
  const receive = text => bytesEmitter.emit(encodeLatin1(text))

  return {
    async write(bytes) {
      const text = decodeLatin1(bytes)
      writes.push(text)
      getChunks(text.trim()).forEach(receive)
    },
    subscribe: bytesEmitter.subscribe,
    subscribeToDisconnect: disconnectEmitter.subscribe,
    close: async () => {},
    controls: { writes, receive, disconnect: disconnectEmitter.emit }
  }
}
