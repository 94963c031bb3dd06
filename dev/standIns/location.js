import { createEmitter } from '../../src/tools/emitter'
import { getDestination } from '../../src/tools/geo'
import { BUILT_IN_START, createBuiltInDrive } from '../drives/builtInDrive'
import { createObservable } from './observable'

const STEADY_INTERVAL_MS = 1000

/**
 * A GPS receiver. While it is watched it plays its source: the built-in drive, a steady speed or a
 * recording. Fixes are stamped with the wall time at which the source started plus their offset.
 */
export function createLocationStandIn({ clock }) {
  const fixes = createEmitter()
  const access = createObservable('granted')
  const car = createObservable({ ...BUILT_IN_START, speedMps: 0, accuracyM: 5 })
  let steadyMotion = null
  let createSource = () => createBuiltInDrive(BUILT_IN_START)
  let isSignalCut = false
  let timerId = null

  function emitFix({ timeMs = clock.getWallTimeMs(), lat, lon, ...optionalValues }) {
    const { altitudeM = null, speedMps = null, courseDeg = null, accuracyM = null } = optionalValues
    const fix = { timeMs, lat, lon, altitudeM, speedMps, courseDeg, accuracyM }
    car.setValue(fix)
    if (!isSignalCut && access.getValue() === 'granted') fixes.emit(fix)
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
    steadyMotion = null
    createSource = createNewSource
    restartSource()
  }

  function* generateSteadyFixes() {
    let fix = { ...car.getValue(), ...steadyMotion, timeMs: 0 }
    while (true) {
      yield fix
      const stepM = (fix.speedMps * STEADY_INTERVAL_MS) / 1000
      const position = getDestination(fix, fix.courseDeg, stepM)
      fix = { ...fix, ...position, timeMs: fix.timeMs + STEADY_INTERVAL_MS }
    }
  }

  function setSteadyMotion(changes) {
    const { speedMps, courseDeg } = steadyMotion ?? car.getValue()
    steadyMotion = { speedMps: speedMps ?? 0, courseDeg: courseDeg ?? 0, ...changes }
    createSource = generateSteadyFixes
    restartSource()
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
        clock.clearTimeout(timerId)
      }
    },

    controls: {
      access,
      car,
      emitFix,
      setAccess: access.setValue,
      setSpeedMps: speedMps => setSteadyMotion({ speedMps }),
      setCourseDeg: courseDeg => setSteadyMotion({ courseDeg }),
      playBuiltInDrive: () => playSource(() => createBuiltInDrive(BUILT_IN_START)),
      playDrive: recordedFixes =>
        playSource(() =>
          recordedFixes
            .map(fix => ({ ...fix, timeMs: fix.timeMs - recordedFixes[0].timeMs }))
            .values()
        ),
      /** Leaves `emitFix` as the only source of fixes. */
      stopAutomaticFixes: () => playSource(() => [].values()),
      setSignalCut(isCut) {
        isSignalCut = isCut
      },
      getListenerCount: fixes.getListenerCount
    }
  }
}
