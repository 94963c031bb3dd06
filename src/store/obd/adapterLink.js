import { connectAdapter, createPoller, getSupportedGaugeKeys } from '../../core/obd'
import { createSerialQueue } from '../../tools/serialQueue'
import { linkActions } from './linkSlice'

const KEEP_AWAKE_OWNER = 'liveData'

/** Owns the session with the adapter, and polls it while Live Data is visible. */
export function createAdapterLink({ device, services, dispatch }) {
  const { appState, bluetooth, clock } = device
  // A cancelled attempt disconnects when it ends, which would drop a newer link to the same adapter.
  const enqueueAttempt = createSerialQueue()
  let abortController = null
  let link = null
  let isLiveDataVisible = false

  function updatePolling() {
    if (link && isLiveDataVisible && appState.isForeground()) {
      link.poller.resume()
      services.keepAwake.acquire(KEEP_AWAKE_OWNER)
    } else {
      link?.poller.pause()
      services.keepAwake.release(KEEP_AWAKE_OWNER)
    }
  }

  function releaseLink(errorCode) {
    link?.poller.pause()
    link?.unsubscribeFromLoss()
    link?.unsubscribeFromAppState()
    link = null
    updatePolling()
    dispatch(linkActions.setDisconnected(errorCode))
  }

  function adoptSession(session) {
    const supportedGaugeKeys = getSupportedGaugeKeys(session)
    link = {
      session,
      poller: createPoller({
        session,
        clock,
        onReadings: readings => dispatch(linkActions.addReadings(readings)),
        onStaleKeys: keys => dispatch(linkActions.setStaleGaugeKeys(keys))
      }),
      unsubscribeFromLoss: session.subscribeToLoss(() => releaseLink('connectionLost')),
      unsubscribeFromAppState: appState.subscribe(updatePolling)
    }
    link.poller.setGaugeKeys(supportedGaugeKeys)
    dispatch(linkActions.setConnected({ protocol: session.protocol, supportedGaugeKeys }))
    updatePolling()
  }

  async function attemptConnection(adapter, signal) {
    if (signal.aborted) return false
    const onStep = step => !signal.aborted && dispatch(linkActions.setConnecting({ adapter, step }))
    try {
      const session = await connectAdapter({
        bluetooth,
        clock,
        adapterId: adapter.id,
        onStep,
        signal
      })
      if (signal.aborted) await session.close()
      else adoptSession(session)
    } catch (error) {
      if (!signal.aborted) releaseLink(error.code ?? 'adapterNotFound')
    }
    return link !== null
  }

  return {
    getSession: () => link?.session ?? null,

    /** Resolves to whether `adapter` is now connected. */
    connect(adapter) {
      abortController = new AbortController()
      const { signal } = abortController
      dispatch(linkActions.setConnecting({ adapter, step: 'connecting' }))
      return enqueueAttempt(() => attemptConnection(adapter, signal))
    },

    /** Ends the link, or the attempt at one. */
    async disconnect() {
      const session = link?.session
      abortController?.abort()
      releaseLink(null)
      await session?.close()
    },

    setLiveDataVisible(isVisible) {
      isLiveDataVisible = isVisible
      updatePolling()
    }
  }
}
