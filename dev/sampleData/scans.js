import { scanVehicle } from '../../src/core/obd'
import { createFiling, createVehicleChoice } from '../../src/core/obd/history'
import { createRandom } from '../random'
import { connectObdSimulation } from '../standIns/obdSimulation'

const SCAN_INTERVAL_MS = 49 * 60 * 60 * 1000
const CODE_PROBABILITY = 0.5
const CLEAR_PROBABILITY = 0.3

/** Returns a ScanResult with a random part of the codes of `fullResult`. */
function pickResult(fullResult, getRandomNumber) {
  const codes = fullResult.codes.filter(() => getRandomNumber() < CODE_PROBABILITY)
  const storedCodes = codes.filter(({ status }) => status === 'stored').map(({ code }) => code)
  return {
    ...fullResult,
    codes,
    isLampOn: storedCodes.length > 0,
    freezeFrames: fullResult.freezeFrames.filter(({ code }) => storedCodes.includes(code))
  }
}

/** Writes `scanCount` scans of the simulated faulty car for `vehicle`, dated back from `nowMs`. */
export async function writeSampleScans(repositories, { seed, scanCount, vehicle, nowMs }) {
  const getRandomNumber = createRandom(seed)
  const { session, settle } = await connectObdSimulation({ car: 'faulty' })
  const fullResult = await settle(scanVehicle(session))

  for (let index = 0; index < scanCount; index++) {
    const result = pickResult(fullResult, getRandomNumber)
    const scannedAt = nowMs - (scanCount - index) * SCAN_INTERVAL_MS
    const isCleared = result.isLampOn && getRandomNumber() < CLEAR_PROBABILITY
    const modules = result.moduleIds.map(moduleId => ({
      moduleId,
      answer: 'acknowledged',
      nrc: null
    }))
    await repositories.scans.saveScan({
      ...createFiling(createVehicleChoice(vehicle), result.vin),
      id: `${vehicle.id}-scan-${index}`,
      scannedAt,
      result,
      clear: isCleared ? { sentAt: scannedAt, outcome: 'cleared', modules } : null,
      isAfterClear: false
    })
  }
}
