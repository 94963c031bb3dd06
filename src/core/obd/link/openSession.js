import { CodedError } from '../../../tools/codedError'
import { createSerialQueue } from '../../../tools/serialQueue'
import { PIDS, PIDS_PER_SUPPORT_MASK } from '../decoders/pids'
import { formatPidRequest, SERVICE } from '../protocol/requests'
import { findVehicle, resetAdapter, sendAdapterCommand } from './initialiseAdapter'
import { createModuleRegistry } from './moduleRegistry'
import { createRequester, requestWithRetry } from './requester'
import { createTextLayout } from './textLayout'
import { createObdTransport } from './transport'

const DISCOVERY_REQUEST_COUNT = 4
const HIGHEST_PID = Math.max(...PIDS.map(pid => pid.id))

export function assertNotAborted(signal) {
  if (signal?.aborted) throw new CodedError('cancelled', 'signal aborted the connection')
}

/** Only a known module's silence is noticed, so 0100 is repeated in case its line was lost. */
async function discoverModules(session) {
  for (let index = 0; index < DISCOVERY_REQUEST_COUNT; index++) {
    const reply = await requestWithRetry(session, '0100')
    if (!reply.isDamaged) session.modules.addSupportReply(0, reply)
  }
}

/** Each mask says whether the next one exists. */
async function readFurtherSupportMasks(session) {
  let maskPid = PIDS_PER_SUPPORT_MASK
  while (maskPid < HIGHEST_PID && session.modules.isSupported(maskPid)) {
    const command = formatPidRequest(SERVICE.currentData, [maskPid])
    const moduleCount = session.modules.getModuleIds(maskPid).length
    session.modules.addSupportReply(maskPid, await requestWithRetry(session, command, moduleCount))
    maskPid += PIDS_PER_SUPPORT_MASK
  }
}

async function initialiseSession({ transport, channel, clock, onStep }) {
  onStep?.('initialising')
  const adapterVersion = await resetAdapter(transport)
  for (const setting of ['ATE0', 'ATL0', 'ATSP0']) await sendAdapterCommand(transport, setting)

  onStep?.('searching')
  const { format, supportReplies } = await findVehicle(transport)
  const session = {
    adapterVersion,
    ...format,
    clock,
    modules: createModuleRegistry(),
    request: createRequester({ transport, clock, format }),
    textLayout: createTextLayout(transport),
    // A scan, a clear and a poll each have the link to themselves.
    runExclusive: createSerialQueue(),
    isOpen: transport.isOpen,
    subscribeToLoss: transport.subscribeToLoss,
    async close() {
      transport.close()
      await channel.close()
    }
  }
  for (const reply of supportReplies) session.modules.addSupportReply(0, reply)
  await discoverModules(session)
  await readFurtherSupportMasks(session)
  return session
}

/**
 * Initialises the adapter on `channel` and finds the vehicle. On success the session owns
 * `channel`; on failure the caller closes it.
 *
 * @param {object} options
 * @param {import('./transport').Channel} options.channel
 * @param {object} options.clock
 * @param {(step: 'initialising'|'searching') => void} [options.onStep]
 * @param {AbortSignal} [options.signal]
 * @returns {Promise<import('..').ObdSession>}
 */
export async function openSession({ channel, clock, onStep, signal }) {
  assertNotAborted(signal)
  const transport = createObdTransport({ channel, clock })
  signal?.addEventListener('abort', transport.close)
  try {
    const session = await initialiseSession({ transport, channel, clock, onStep })
    transport.subscribeToLoss(session.close)
    return session
  } catch (error) {
    transport.close()
    assertNotAborted(signal)
    throw error
  } finally {
    signal?.removeEventListener('abort', transport.close)
  }
}
