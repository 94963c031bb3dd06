import { toByteArray } from 'base64-js'
import initSqlJs from 'sql.js/dist/sql-wasm.js'
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url'

import { createStandInDevice } from '../standIns'
import { createClockStandIn } from '../standIns/clock'
import { createDisk } from '../standIns/disk'
import { STAND_IN_VIEWS } from '../standIns/views'
import { loadPersistentDisk } from './persistentDisk'
import { createRoadVideoSource } from './roadVideoSource'

async function fetchDisk(snapshotUrl) {
  const response = await fetch(snapshotUrl)
  const { databaseBase64, ...snapshot } = await response.json()
  return createDisk({ ...snapshot, databaseBytes: toByteArray(databaseBase64) })
}

/**
 * Query parameters: `region` (ISO code), `mapToken` (behave as a build that has one) and `snapshot`
 * (the URL of a prepared disk, which then lives in memory only).
 */
export async function createBrowserDevice(query) {
  const [sqlJs, disk] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    query.has('snapshot') ? fetchDisk(query.get('snapshot')) : loadPersistentDisk()
  ])
  return createStandInDevice({
    sqlJs,
    disk,
    clock: createClockStandIn({ rate: 1 }),
    regionCode: query.get('region') ?? new Intl.Locale(navigator.language).maximize().region,
    hasMapToken: query.has('mapToken'),
    videoSource: createRoadVideoSource(),
    views: STAND_IN_VIEWS
  })
}
