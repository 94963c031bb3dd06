import { shiftPosition, validateFix } from '../../src/core/drive/fix'
import { createEmitter } from '../../src/tools/emitter'
import { getDestination } from '../../src/tools/geo'
import { BUILT_IN_START, createBuiltInDrive } from '../drives/builtInDrive'
import { scheduleFixes } from '../drives/scheduleFixes'
import { createObservable } from './observable'

const STEADY_INTERVAL_MS = 1000
// Two fixes with one timestamp would be a repeat.
const MIN_INTERVAL_MS = 100

/** Moves a recording so that it starts at `start`. Invalid fixes stay invalid. */
function moveFixes(fixes, start) {
  const origin = fixes.find(validateFix)
  return fixes.map(fix => (validateFix(fix) ? shiftPosition(fix, origin, start) : fix))
}

/**
 * A GPS receiver. Each watch plays the selected source from its start: the built-in drive, steady
 * motion or a recording. A source is an iterator of fixes whose `timeMs`, and `arrivalMs` if it
 * differs, count from that start.
 */
export function createLocationStandIn({ clock }) {
  const fixes = createEmitter()
  const access = createObservable('granted')
  const motion = createObservable({ speedMps: 0, courseDeg: BUILT_IN_START.courseDeg })
  let createSource = () => createBuiltInDrive(BUILT_IN_START)
  let lastFix = null
  let lastFixAtMs = null
  let isSignalCut = false
  let timerId = null

  function emitFix({ timeMs = clock.getWallTimeMs(), lat, lon, ...optionalValues }) {
    const { altitudeM = null, speedMps = null, courseDeg = null, accuracyM = null } = optionalValues
    lastFix = { timeMs, lat, lon, altitudeM, speedMps, courseDeg, accuracyM }
    lastFixAtMs = clock.getMonotonicTimeMs()
    motion.setValue({ speedMps: Math.max(speedMps, 0), courseDeg: Math.max(courseDeg, 0) })
    if (!isSignalCut && access.getValue() === 'granted') fixes.emit(lastFix)
  }

  function restartSource() {
    clock.clearTimeout(timerId)
    if (fixes.getListenerCount() === 0) return
    const source = createSource()
    const startWallTimeMs = clock.getWallTimeMs()
    const startMonotonicMs = clock.getMonotonicTimeMs()

    function scheduleNextFix() {
      const { value: fix, done } = source.next()
      if (done) return
      const dueMs = startMonotonicMs + (fix.arrivalMs ?? fix.timeMs)
      timerId = clock.setTimeout(() => {
        scheduleNextFix()
        emitFix({ ...fix, timeMs: startWallTimeMs + fix.timeMs })
      }, dueMs - clock.getMonotonicTimeMs())
    }
    scheduleNextFix()
  }

  function playSource(createNewSource) {
    createSource = createNewSource
    restartSource()
  }

  /** Continues from the last fix as if the car had had the new motion since then. */
  function* generateSteadyFixes({ speedMps, courseDeg }) {
    let fix = lastFix
      ? { ...lastFix, timeMs: lastFixAtMs - clock.getMonotonicTimeMs() }
      : { ...BUILT_IN_START, timeMs: -MIN_INTERVAL_MS }
    for (let timeMs = Math.max(0, fix.timeMs + MIN_INTERVAL_MS); ; timeMs += STEADY_INTERVAL_MS) {
      const position = getDestination(fix, courseDeg, (speedMps * (timeMs - fix.timeMs)) / 1000)
      fix = { ...fix, ...position, timeMs, speedMps, courseDeg, accuracyM: 5 }
      yield fix
    }
  }

  function setSteadyMotion(changes) {
    const steadyMotion = { ...motion.getValue(), ...changes }
    motion.setValue(steadyMotion)
    playSource(() => generateSteadyFixes(steadyMotion))
  }

  return {
    requestAccess: async () => access.getValue(),
    checkAccess: async () => access.getValue(),

    watch({ onFix, onAccessChange }) {
      const unsubscribeFromFixes = fixes.subscribe(onFix)
      const unsubscribeFromAccess = access.subscribe(onAccessChange)
      restartSource()
      return () => {
        unsubscribeFromFixes()
        unsubscribeFromAccess()
        lastFix = null
        clock.clearTimeout(timerId)
      }
    },

    controls: {
      access,
      motion,
      emitFix,
      setAccess: access.setValue,
      setSpeedMps: speedMps => setSteadyMotion({ speedMps }),
      setCourseDeg: courseDeg => setSteadyMotion({ courseDeg }),

      /** Starts the built-in drive from the current position. */
      playBuiltInDrive() {
        const { lat, lon } = lastFix ?? BUILT_IN_START
        playSource(() => createBuiltInDrive({ ...BUILT_IN_START, lat, lon }))
      },

      /** Returns the playing time in ms. During a drive, it continues from the current position. */
      playDrive(recordedFixes) {
        const scheduledFixes = scheduleFixes(
          lastFix ? moveFixes(recordedFixes, lastFix) : recordedFixes
        )
        playSource(() => scheduledFixes.values())
        return scheduledFixes.at(-1).arrivalMs
      },

      /** Leaves `emitFix` as the only source of fixes. */
      stopAutomaticFixes: () => playSource(() => [].values()),

      /** The car drives on while the signal is cut, as in a tunnel. */
      setSignalCut(isCut) {
        isSignalCut = isCut
      },

      getListenerCount: fixes.getListenerCount
    }
  }
}
