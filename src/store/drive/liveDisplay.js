import { chooseHeadingDeg } from '../../core/drive/heading'
import { createLimitAlert } from '../../core/drive/limitAlert'
import { chooseAltitudeM, chooseSpeedMps } from '../../core/drive/shownValues'
import { getSignalState } from '../../core/drive/signal'
import { createTimer } from '../../tools/timer'
import { selectSettings } from '../settings'
import { createCompassFeed } from './compassFeed'
import { publishChanges, selectDrive } from './driveSlice'

const NO_READING = { speedMps: null, courseDeg: null, altitudeM: null }

/** Keeps the HUD's values in the slice current as fixes, attitudes, settings and time change. */
export function createLiveDisplay({ device, dispatch, getState, subscribe }, tracker) {
  const { clock } = device
  const limitAlert = createLimitAlert()
  const timer = createTimer(clock, refreshValues)
  const compassFeed = createCompassFeed(device, refreshValues)
  let settings = selectSettings(getState())
  let reading = NO_READING
  let measuredAtMs = null
  let withheldSpeedMps = null

  function refreshValues({ isNewFix = false } = {}) {
    const nowMs = clock.getMonotonicTimeMs()
    const { signal, dueMs: signalDueMs } = getSignalState(measuredAtMs, nowMs)
    const { speedMps, courseDeg, altitudeM } = signal === 'lost' ? NO_READING : reading
    const isLive = signal === 'live'
    // A withheld speed starts the alert's delay. It cannot raise the alert, as it is never live.
    const alertSpeedMps = withheldSpeedMps ?? speedMps
    const alert = limitAlert.update({ speedMps: alertSpeedMps, isLive, isNewFix, settings, nowMs })

    const dueMs = Math.min(signalDueMs, alert.dueMs)
    if (dueMs === Infinity) timer.stop()
    else timer.restart(dueMs - nowMs)

    const shown = selectDrive(getState())
    const { speedUnit } = settings
    const compassDeg = compassFeed.getHeadingDeg(settings)
    dispatch(
      publishChanges({
        signal,
        speedMps: chooseSpeedMps({ shownMps: shown.speedMps, speedMps, speedUnit }),
        altitudeM: chooseAltitudeM({ shownM: shown.altitudeM, altitudeM, speedMps, speedUnit }),
        headingDeg: chooseHeadingDeg({
          shownDeg: shown.headingDeg,
          speedMps,
          courseDeg,
          compassDeg
        }),
        distanceM: tracker.getTotals().distanceM,
        route: tracker.getRoute(),
        isOverLimit: alert.isOverLimit
      })
    )
    // The alert is also visual, so a tone that fails to play needs no message.
    if (alert.shouldPlayTone) device.tone.playAlert().catch(() => {})
  }

  const unsubscribeFromStore = subscribe(() => {
    if (selectSettings(getState()) === settings) return
    settings = selectSettings(getState())
    refreshValues()
  })

  return {
    /** `newReading` is null for a fix that gave no accepted speed. */
    showReading(newReading) {
      withheldSpeedMps = newReading?.isWithheld ? newReading.speedMps : null
      if (newReading && !newReading.isWithheld) {
        reading = newReading
        measuredAtMs = clock.getMonotonicTimeMs() - newReading.ageMs
      }
      refreshValues({ isNewFix: newReading !== null })
    },

    close() {
      timer.stop()
      compassFeed.close()
      unsubscribeFromStore()
    }
  }
}
