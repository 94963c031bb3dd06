import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

function runReplay(text) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'replay-'))
  const filePath = path.join(directory, 'drive.csv')
  fs.writeFileSync(filePath, text)
  const args = [require.resolve('tsx/cli'), path.join(__dirname, 'replay.js'), filePath, '--json']
  const result = spawnSync(process.execPath, args, { encoding: 'utf8' })
  fs.rmSync(directory, { recursive: true })
  return result
}

it('prints the totals as JSON', () => {
  const rows = Array.from(
    { length: 11 },
    (value, index) => `${1000 * index},${48 + index / 1e4},11`
  )
  const { stdout } = runReplay(['t_ms,lat,lon', ...rows].join('\n'))
  expect(JSON.parse(stdout)).toEqual({
    distanceM: expect.closeTo(111.2, 1),
    durationS: 10,
    movingS: 10,
    avgSpeedMps: expect.closeTo(11.12),
    maxSpeedMps: expect.closeTo(11.12)
  })
})

it('fails with a message that names the bad line', () => {
  expect(runReplay('t_ms,lat,lon\n0,48,11\n1000,x,11')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'replay: line 3: lat is "x", which is not a plain number\n'
  })
})
