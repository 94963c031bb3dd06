import { once } from 'node:events'
import fs from 'node:fs'
import net from 'node:net'
import os from 'node:os'
import path from 'node:path'
import { createClockStandIn } from '../../standIns/clock'
import { createElm327 } from '../../standIns/elm327'
import { runObdCommand } from './runObdCommand'

async function runForJson(...args) {
  const { output } = await runObdCommand([...args, '--json'])
  return JSON.parse(output)
}

const listCodes = entries => entries.map(entry => entry.code)

describe('obd', () => {
  it.each([
    [[], 'Usage'],
    [['decode'], 'one file'],
    [['describe'], 'one or more codes'],
    [['describe', '--clear', 'P0420'], '--clear'],
    [['scan'], '--tcp must be HOST:PORT'],
    [['scan', '--tcp', '127.0.0.1:70000'], '--tcp must be HOST:PORT']
  ])('rejects the arguments %j', async (args, message) => {
    await expect(runObdCommand(args)).rejects.toThrow(message)
  })
})

describe('obd decode', () => {
  let directory
  beforeAll(() => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), 'obd-decode-'))
  })
  afterAll(() => fs.rmSync(directory, { recursive: true }))

  function decodeFileText(text) {
    const filePath = path.join(directory, 'cases.json')
    fs.writeFileSync(filePath, text)
    return runForJson('decode', filePath)
  }

  it('prints one result for each case', async () => {
    const cases = [
      { id: 'codes', command: '03', raw: '43 01 03 00\r>', protocol: 'can11', headers: false },
      { id: 'value', command: '010C', chunks: ['41 0C 1', 'A F8\r>'] },
      { id: 'error', command: '0A', raw: '7F 0A 11\r>' }
    ]
    expect(await decodeFileText(JSON.stringify(cases))).toEqual([
      { id: 'codes', codes: ['P0300'] },
      { id: 'value', value: 1726 },
      { id: 'error', error: 'NEGATIVE_RESPONSE', nrc: '11' }
    ])
  })

  it('accepts a byte order mark', async () => {
    expect(await decodeFileText('\ufeff[]')).toEqual([])
  })

  it.each([
    ['[{', 'cases.json: '],
    ['{}', 'Expected Array'],
    ['[{"id": "a", "command": "03"}]', 'at index 0: Expected "raw" or "chunks"'],
    ['[{"id": "a", "command": "03", "raw": "", "protocol": "x"}]', 'at index 0.protocol']
  ])('says what is wrong with %s', async (text, message) => {
    await expect(decodeFileText(text)).rejects.toThrow(message)
  })
})

describe('obd describe', () => {
  it('prints the description and source of each code as typed', async () => {
    expect(await runForJson('describe', ' po301', 'P1FFF')).toEqual([
      { code: 'P0301', description: expect.stringMatching(/misfire/i), source: 'generic' },
      { code: 'P1FFF', description: 'Unknown code', source: 'unknown' }
    ])
  })

  it('names a malformed code in its own entry, and describes the others', async () => {
    expect(await runForJson('describe', 'P9999', 'P0420')).toMatchObject([
      { code: 'P9999', source: 'unknown', error: expect.stringContaining('is not a fault code') },
      { code: 'P0420', source: 'generic' }
    ])
  })

  it('uses the definitions of --make', async () => {
    expect(await runForJson('describe', '--make', 'Ford', 'P1000')).toMatchObject([
      { source: 'make' }
    ])
  })
})

describe('obd scan', () => {
  let server
  let controls
  let scanArguments

  beforeEach(async () => {
    const elm327 = createElm327({ clock: createClockStandIn({ rate: 100 }) })
    controls = elm327.controls
    server = net.createServer({ noDelay: true }, socket => {
      socket.on('data', elm327.write)
      socket.on(
        'close',
        elm327.subscribe(bytes => socket.write(bytes))
      )
    })
    await once(server.listen(0, '127.0.0.1'), 'listening')
    scanArguments = ['scan', '--tcp', `127.0.0.1:${server.address().port}`]
  })
  afterEach(() => {
    server.close()
  })

  it('lists each code once, and clears nothing', async () => {
    const { codes, cleared, remaining } = await runForJson(...scanArguments)
    expect(listCodes(codes)).toEqual(['P0301', 'P0420', 'P1234', 'P0741', 'P0171'])
    expect({ cleared, remaining }).toEqual({ cleared: false, remaining: codes })
    expect(controls.getCommands()).not.toContain('04')
  })

  it('clears with --clear and lists what remains', async () => {
    expect(await runForJson(...scanArguments, '--clear')).toMatchObject({
      codes: { length: 5 },
      cleared: true,
      remaining: [{ code: 'P0420', status: 'permanent' }]
    })
  })

  it('keeps the codes in remaining when the link drops before the rescan', async () => {
    server.on('connection', socket =>
      socket.prependListener(
        'data',
        () => controls.getCommands().includes('04') && socket.destroy()
      )
    )
    expect(await runForJson(...scanArguments, '--clear')).toMatchObject({
      cleared: true,
      remaining: { length: 5 }
    })
  })

  it('reports a refused clear', async () => {
    controls.setAdapterFault('refusesToClear')
    expect(await runForJson(...scanArguments, '--clear')).toMatchObject({
      cleared: false,
      remaining: { length: 5 },
      clearing: { outcome: 'refused' }
    })
  })

  it('still lists the codes of a moving car that it will not clear', async () => {
    controls.setVehicleSpeedKmh(30)
    expect(await runForJson(...scanArguments, '--clear')).toMatchObject({
      codes: { length: 5 },
      cleared: false,
      clearing: { notSentReason: 'vehicleMoving' }
    })
  })

  it('exits with 2 when an empty list is not an all-clear', async () => {
    controls.setCar({ modules: [{ isLampOn: true }] })
    expect((await runObdCommand(scanArguments)).exitCode).toBe(2)
  })

  it('names an address that refuses the connection', async () => {
    await once(server.close(), 'close')
    await expect(runObdCommand(scanArguments)).rejects.toThrow(
      `Cannot connect to ${scanArguments[2]}`
    )
  })
})
