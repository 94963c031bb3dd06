import { readFile } from 'node:fs/promises'
import { parseArgs } from 'node:util'

import { CodedError } from '../../src/tools/codedError'
import { convertDistance, convertSpeed } from '../../src/tools/units'
import { parseRecording } from '../drives/parseRecording'
import { replayFixes } from '../drives/replayFixes'

const USAGE = `usage: npm run -s replay -- FILE.csv [--json]
Columns: t_ms, lat, lon and, optionally, alt_m, speed_mps, course_deg, accuracy_m`

function formatTotals({ distanceM, durationS, movingS, avgSpeedMps, maxSpeedMps }) {
  return [
    `Distance       ${convertDistance(distanceM, 'kmh').toFixed(3)} km`,
    `Duration       ${durationS.toFixed(0)} s`,
    `Moving time    ${movingS.toFixed(0)} s`,
    `Average speed  ${convertSpeed(avgSpeedMps, 'kmh').toFixed(1)} km/h`,
    `Top speed      ${convertSpeed(maxSpeedMps, 'kmh').toFixed(1)} km/h`
  ].join('\n')
}

async function runReplay() {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true
  })
  if (values.help) return USAGE
  if (positionals.length !== 1) throw new CodedError('USAGE', USAGE)

  const fixes = parseRecording(await readFile(positionals[0], 'utf8'))
  const totals = await replayFixes(fixes)
  if (!totals) {
    const message = `no trip was kept: all ${fixes.length} fixes have an invalid lat, lon or accuracy_m`
    throw new CodedError('NO_VALID_FIX', message)
  }
  return values.json ? JSON.stringify(totals) : formatTotals(totals)
}

runReplay().then(console.log, error => {
  console.error(`replay: ${error.code ? error.message : error.stack}`)
  process.exitCode = 1
})
