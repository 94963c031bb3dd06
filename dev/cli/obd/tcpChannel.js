import { once } from 'node:events'
import net from 'node:net'
import { CodedError } from '../../../src/tools/codedError'

const CONNECT_TIMEOUT_MS = 5000
const MAX_PORT = 65535

function parseAddress(address = '') {
  const [, host, portText] = /^\[?([^[\]/\s]+?)\]?:(\d+)$/.exec(address) ?? []
  const port = Number(portText)
  if (port >= 1 && port <= MAX_PORT) return { host, port }
  throw new CodedError(
    'invalidInput',
    `--tcp must be HOST:PORT, such as 127.0.0.1:35000, but is "${address}".`
  )
}

/** @returns {Promise<import('../../../src/core/obd/link/transport').Channel>} */
export async function openTcpChannel(address) {
  const socket = net.connect({ ...parseAddress(address), noDelay: true })
  // Every socket error is followed by the close event, which reports the loss.
  socket.on('error', () => {})
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) })
  } catch (error) {
    socket.destroy()
    throw new CodedError('adapterNotFound', `Cannot connect to ${address} (${error.code}).`)
  }

  function subscribeToEvent(eventName, listener) {
    socket.on(eventName, listener)
    return () => socket.off(eventName, listener)
  }

  return {
    async write(bytes) {
      socket.write(bytes)
    },
    subscribe: listener => subscribeToEvent('data', listener),
    subscribeToDisconnect: listener => subscribeToEvent('close', listener),
    async close() {
      socket.destroy()
    }
  }
}
