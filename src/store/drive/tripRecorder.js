import { nanoid } from '@reduxjs/toolkit'

import { getDistanceM } from '../../tools/geo'
import { convertSpeed } from '../../tools/units'
import { selectSettings } from '../settings'
import { beginTrip, endTrip, selectDrive, updateDrive } from './driveSlice'
import { createLocationFeed } from './locationFeed'
import { createTimer } from './timer'

function createTripSession(context, onStopRequest) {
  const { device, dispatch, getState, repositories } = context
  const { clock } = device
  const startedAtMonotonicMs = clock.getMonotonicTimeMs()
  const trip = { id: nanoid(), vehicleId: null, startedAt: clock.getWallTimeMs() }
  const totals = { distanceM: 0, movingS: 0, maxSpeedMps: 0 }
  const points = []
  let overLimitCount = 0
  const publish = changes => dispatch(updateDrive(changes))
  const staleTimer = createTimer(clock, () => publish({ signal: 'stale', isOverLimit: false }))
  const lostTimer = createTimer(clock, () => publish({ signal: 'lost', speedMps: null }))

  function onFix(fix) {
    const previous = points.at(-1)
    const point = { ...fix, elapsedMs: clock.getMonotonicTimeMs() - startedAtMonotonicMs }
    let { route } = selectDrive(getState())
    if (previous && fix.speedMps > 0) {
      totals.distanceM += getDistanceM(previous, fix)
      totals.movingS += 1
      totals.maxSpeedMps = Math.max(totals.maxSpeedMps, fix.speedMps)
    }
    if (!previous || fix.speedMps > 0) {
      points.push(point)
      route = [...route.slice(-199), { lat: fix.lat, lon: fix.lon }]
    }
    const { speedLimit, speedUnit, alertOn } = selectSettings(getState())
    const isOver = alertOn && Math.round(convertSpeed(fix.speedMps, speedUnit)) > speedLimit
    overLimitCount = isOver ? overLimitCount + 1 : 0
    if (overLimitCount === 3) device.tone.playAlert()
    staleTimer.restart(3000)
    lostTimer.restart(5000)
    publish({
      signal: 'live',
      speedMps: fix.speedMps,
      headingDeg: Math.round(fix.courseDeg) % 360,
      altitudeM: fix.altitudeM,
      distanceM: totals.distanceM,
      isOverLimit: overLimitCount >= 3,
      route
    })
  }

  const onAccessChange = access => publish({ access })
  const feed = createLocationFeed(context, { onFix, onAccessChange, onStopRequest })
  dispatch(beginTrip({ startedAtMonotonicMs }))

  return {
    requestAccess: feed.requestAccess,
    async finish() {
      feed.close()
      staleTimer.stop()
      lostTimer.stop()
      publish({ status: 'stopping' })
      if (points.length > 0) {
        await repositories.tripRecording.saveProgress({
          trip: {
            ...trip,
            ...totals,
            state: 'finished',
            endedAt: clock.getWallTimeMs(),
            durationS: (clock.getMonotonicTimeMs() - startedAtMonotonicMs) / 1000,
            avgSpeedMps: totals.distanceM / Math.max(1, totals.movingS)
          },
          firstPointIndex: 0,
          points
        })
      }
      await feed.stopBackgroundTask()
      return points.length > 0 ? trip.id : null
    }
  }
}

/** Runs at most one trip at a time. */
export function createTripRecorder(context) {
  let session = null
  let stopPromise = null

  async function finishSession() {
    const tripId = await session.finish()
    session = null
    stopPromise = null
    context.dispatch(endTrip({ tripId }))
  }

  async function stop() {
    if (session) await (stopPromise ??= finishSession())
  }

  return {
    stop,

    async start() {
      if (session) return
      session = createTripSession(context, stop)
      await session.requestAccess()
    },

    async requestAccess() {
      await session?.requestAccess()
    }
  }
}
