import { parseRecording } from '../../dev/drives/parseRecording'
import { replayFixes } from '../../dev/drives/replayFixes'
import { convertSpeed } from '../../src/tools/units'
import { describeWithReferenceFile } from '../support/referenceData'
import { FAULTS, LASTING_JUMPS } from './support/faults'
import { runFaultTrials } from './support/faultTrials'
import { SPEED_REPORTS } from './support/syntheticDrives'

// Moving time is only approximate where the recording has no speeds.
const RECORDINGS = [
  {
    name: 'tokyo_android_city',
    distanceM: 6629,
    distanceTolerance: 0.01,
    movingS: 1086,
    topSpeedKmh: 46.9
  },
  { name: 'presidio_iphone_short', distanceM: 618, movingS: 31, topSpeedKmh: 83.8 },
  { name: 'i280_phone_can', distanceM: 1005, movingS: 58, topSpeedKmh: 73.6 },
  {
    name: 'visnjan_garmin_nospeed',
    distanceM: 2736,
    movingS: 297,
    movingTolerance: 0.15,
    topSpeedKmh: 93.6
  }
]

for (const { name, distanceTolerance = 0.02, movingTolerance = 0.05, ...expected } of RECORDINGS) {
  describeWithReferenceFile(`replay of ${name}`, `drives/${name}.csv`, text => {
    let totals
    beforeAll(async () => {
      totals = await replayFixes(parseRecording(text))
    })

    it('has the reference distance', () => {
      expect(Math.abs(totals.distanceM / expected.distanceM - 1)).toBeLessThan(distanceTolerance)
    })

    it('has the reference moving time', () => {
      expect(Math.abs(totals.movingS / expected.movingS - 1)).toBeLessThan(movingTolerance)
    })

    it('has the reference top speed', () => {
      expect(Math.abs(convertSpeed(totals.maxSpeedMps, 'kmh') - expected.topSpeedKmh)).toBeLessThan(
        1
      )
    })
  })
}

describeWithReferenceFile('replay of a phone at rest', 'drives/stationary_android_a.csv', text => {
  it('has no distance, moving time or speed', async () => {
    const totals = await replayFixes(parseRecording(text))
    expect(totals).toMatchObject({ distanceM: 0, movingS: 0, avgSpeedMps: 0, maxSpeedMps: 0 })
  })
})

describeWithReferenceFile('the Tokyo drive', 'drives/tokyo_android_city.csv', text => {
  const fixes = parseRecording(text)

  it.each(Object.entries({ ...FAULTS, ...LASTING_JUMPS }))(
    'keeps its totals with %s',
    (name, injectFault) => {
      const { distanceError, topSpeedErrorKmh } = runFaultTrials(fixes, injectFault, 2)
      expect(distanceError).toBeLessThan(0.005)
      expect(topSpeedErrorKmh).toBeLessThan(1)
    }
  )

  it.each(Object.entries(SPEED_REPORTS))(
    'keeps its totals when speed is %s',
    (name, reportSpeed) => {
      const { distanceError, topSpeedErrorKmh } = runFaultTrials(
        fixes,
        () => fixes.map(reportSpeed),
        0
      )
      expect(distanceError).toBeLessThan(0.005)
      expect(topSpeedErrorKmh).toBeLessThan(1)
    }
  )
})
