import { CodedError } from '../../../tools/codedError'
import { chooseSerialProfiles } from './gattProfiles'
import { assertNotAborted, openSession } from './openSession'

function createChannel(connection, profile) {
  return {
    write: bytes => connection.write(profile.write, bytes),
    subscribe: listener => connection.subscribe(profile.notify, listener),
    subscribeToDisconnect: connection.subscribeToDisconnect,
    close: connection.disconnect
  }
}

async function openFirstAnsweringProfile(connection, sessionOptions) {
  for (const profile of chooseSerialProfiles(connection.characteristics)) {
    try {
      return await openSession({ ...sessionOptions, channel: createChannel(connection, profile) })
    } catch (error) {
      if (error.code !== 'adapterNotFound') throw error
    }
  }
  throw new CodedError('adapterNotFound', 'No characteristic of the device answered ATZ')
}

/**
 * Connects to the Bluetooth adapter `adapterId` and opens a session on it.
 *
 * @param {object} options
 * @param {object} options.bluetooth
 * @param {object} options.clock
 * @param {string} options.adapterId
 * @param {(step: 'connecting'|'initialising'|'searching') => void} [options.onStep]
 * @param {AbortSignal} [options.signal] Aborting disconnects and rejects with `cancelled`.
 * @returns {Promise<import('..').ObdSession>}
 */
export async function connectAdapter({ bluetooth, clock, adapterId, onStep, signal }) {
  let connection = null
  try {
    onStep?.('connecting')
    await bluetooth.requestAccess()
    assertNotAborted(signal)
    connection = await bluetooth.connect(adapterId, signal)
    return await openFirstAnsweringProfile(connection, { clock, onStep, signal })
  } catch (error) {
    await connection?.disconnect()
    assertNotAborted(signal)
    throw error
  }
}
