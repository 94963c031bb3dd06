import { writeSampleClips } from './clips'
import { writeSampleGarage } from './garage'
import { writeSampleScans } from './scans'
import { writeSampleTrips } from './trips'

/** Fills the install of `launchStore` with some of everything. The next launch loads it. */
export async function writeSampleHistory(launch, { seed, tripCount, scanCount, clipCount }) {
  const { device, database, repositories } = launch
  const nowMs = device.clock.getWallTimeMs()
  await writeSampleGarage(repositories, { nowMs })
  const [vehicle] = await database.execute('SELECT * FROM vehicles WHERE isActive')
  await writeSampleTrips(database, { seed, tripCount })
  await writeSampleScans(repositories, { seed, scanCount, vehicle, nowMs })
  await writeSampleClips(launch, { seed, clipCount })
}
