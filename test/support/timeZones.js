/* eslint-disable jest/no-export -- this module declares suites for spec files to run */
import { runInThisContext } from 'node:vm'

// Jest gives each spec a copy of process.env, and only the real one changes the time zone.
const realEnvironment = runInThisContext('process.env')

const TIME_ZONES = [
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago', // Its clocks skip midnight.
  'Australia/Lord_Howe', // Its clocks change by 30 minutes.
  'Asia/Kathmandu', // UTC+5:45
  'Pacific/Kiritimati', // UTC+14
  'Pacific/Pago_Pago' // UTC-11
]

/** Changes the local time zone. Use it within `describeInTimeZone`, which restores the original. */
export function setTimeZone(timeZone) {
  realEnvironment.TZ = timeZone
}

export function describeInTimeZone(timeZone, title, declareTests) {
  describe(`${title} in ${timeZone}`, () => {
    const originalTimeZone = realEnvironment.TZ

    beforeEach(() => setTimeZone(timeZone))

    afterEach(() => {
      if (originalTimeZone === undefined) delete realEnvironment.TZ
      else setTimeZone(originalTimeZone)
    })

    declareTests()
  })
}

export function describeInEachTimeZone(title, declareTests) {
  for (const timeZone of TIME_ZONES) describeInTimeZone(timeZone, title, declareTests)
}
