import fc from 'fast-check'
import { advanceUntilSettled } from '../../../dev/standIns/advanceUntilSettled'
import { createClockStandIn } from '../../../dev/standIns/clock'
import { BUSES } from '../../../dev/standIns/elm327/buses'
import { connectObdSimulation } from '../../../dev/standIns/obdSimulation'
import { createScriptedChannel } from '../../../test/support/scriptedChannel'
import { openSession, scanVehicle } from '.'
import { decodeAdapterReply } from './decoders/decodeAdapterReply'
import { decodeReply } from './decoders/decodeReply'
import { createObdTransport } from './link/transport'
import { decodeLatin1 } from './protocol/bytes'
import { PROTOCOLS } from './protocol/protocols'

const SEED = 327

const REPLY_FRAGMENTS = [
  ...'7E8 7E9 18DAF110 486B10 00A 014 0: 1: 2: 41 42 43 44 47 49 4A 7F 78'.split(' '),
  ...'00 01 02 03 04 06 0C 10 21 22 AA FF'.split(' '),
  ...['SEARCHING...', 'BUS INIT: ', 'NO DATA', 'OK', '?', ' ', '\r', '\r', '\n', '\0', 'ü']
]

const replyBodyArbitrary = fc.oneof(
  fc
    .array(fc.constantFrom(...REPLY_FRAGMENTS), { maxLength: 40, size: 'max' })
    .map(parts => parts.join('')),
  fc.uint8Array({ maxLength: 60, size: 'max' }).map(decodeLatin1),
  fc.constantFrom(
    '7E8 10 08 43 03 01 01 02 02\r7E9 04 43 01 07 00\r7E8 21 03 03 AA AA AA AA AA\r',
    '03\r\nSEARCHING...\r\n008\r\n0:430301010202\r\n1:0303AAAAAAAAAA\r\n',
    'BUS INIT: ...OK\r43 01 33 00 00 00 00\r'
  )
)

const codesArbitrary = fc.uniqueArray(fc.stringMatching(/^[PCBU][0-3][0-9A-F]{2}[1-9A-F]$/), {
  maxLength: 7
})

const carArbitrary = fc.record({
  protocol: fc.constantFrom(...Object.keys(BUSES)),
  modules: fc.array(fc.record({ storedCodes: codesArbitrary, pendingCodes: codesArbitrary }), {
    minLength: 1,
    maxLength: 3
  })
})

const cloneArbitrary = fc.record({
  refusedCommands: fc.subarray(['ATH1', 'ATDPN']),
  ignoredCommands: fc.subarray(['ATE0', 'ATL0']),
  buffersOutput: fc.boolean(),
  printsPadding: fc.boolean(),
  omitsSpaces: fc.boolean()
})

const lossArbitrary = fc.record({
  chunkLossRate: fc.constantFrom(0, 0.05, 0.2),
  frameLossRate: fc.constantFrom(0, 0.1, 0.4),
  seed: fc.nat()
})

function listSortedCodes(codes) {
  return [...new Set(codes)].sort()
}

describe('OBD2 properties', () => {
  it('chunking never changes a reply', async () => {
    const property = fc.asyncProperty(
      replyBodyArbitrary,
      fc.array(fc.nat()),
      async (body, cuts) => {
        const replyText = `${body.replaceAll('>', '')}>`
        const offsets = [0, ...cuts.map(cut => cut % replyText.length)].sort((a, b) => a - b)
        const chunks = offsets.map((offset, index) => replyText.slice(offset, offsets[index + 1]))
        const channel = createScriptedChannel(() => chunks)
        const transport = createObdTransport({ channel, clock: createClockStandIn() })
        expect(await transport.send('03')).toBe(replyText)
      }
    )
    await fc.assert(property, { seed: SEED, numRuns: 500 })
  })

  it('garbage decodes to answers or to an error, and never throws', () => {
    const property = fc.property(
      replyBodyArbitrary,
      fc.constantFrom(
        '03',
        '04',
        '07',
        '0A',
        '0100',
        '0101',
        '010C1',
        '010C1000',
        '020200',
        '0902'
      ),
      fc.record({ protocol: fc.constantFrom(...PROTOCOLS), hasHeaders: fc.boolean() }),
      (body, command, format) => {
        const { answers, error } = decodeReply(`${body}>`, command, format)
        expect(answers.length > 0 || error !== null).toBe(true)
        expect(() => decodeAdapterReply(`${body}>`, 'ATDPN')).not.toThrow()
      }
    )
    fc.assert(property, { seed: SEED, numRuns: 5000 })
  })

  it('a scan of garbage finishes, and is never an all-clear', async () => {
    const bodiesArbitrary = fc.array(replyBodyArbitrary, { minLength: 1 })
    const property = fc.asyncProperty(bodiesArbitrary, async bodies => {
      const clock = createClockStandIn()
      const channel = createScriptedChannel(command => {
        if (command.startsWith('AT')) return ['OK\r>']
        if (command === '0100') return ['7E8 06 41 00 80 00 00 00\r>']
        return [`${bodies[channel.controls.writes.length % bodies.length]}>`]
      })
      const scan = await advanceUntilSettled(
        clock,
        openSession({ channel, clock }).then(scanVehicle)
      )
      expect(scan.isComplete).toBe(false)
    })
    await fc.assert(property, { seed: SEED, numRuns: 100 })
  })

  describe('over a link that loses frames and notifications', () => {
    const trials = []

    beforeAll(async () => {
      const arbitrary = fc.tuple(carArbitrary, cloneArbitrary, lossArbitrary)
      for (const [car, adapterFault, loss] of fc.sample(arbitrary, { seed: SEED, numRuns: 200 })) {
        const { session, controls, settle } = await connectObdSimulation({ car, adapterFault })
        controls.setAdapterFault({ ...adapterFault, ...loss })
        trials.push({ modules: car.modules, scan: await settle(scanVehicle(session)) })
      }
    })

    it('a wrong list of stored codes is never called complete', () => {
      for (const { modules, scan } of trials.filter(trial => trial.scan.isComplete)) {
        const storedEntries = scan.codes.filter(entry => entry.status === 'stored')
        expect(listSortedCodes(storedEntries.map(entry => entry.code))).toEqual(
          listSortedCodes(modules.flatMap(module => module.storedCodes))
        )
      }
    })

    it('no scan holds a code that the car does not', () => {
      const inventedCodes = trials.flatMap(({ modules, scan }) =>
        scan.codes.filter(
          ({ code, status }) => !modules.some(module => module[`${status}Codes`]?.includes(code))
        )
      )
      expect(inventedCodes).toEqual([])
    })

    it('the trials include many complete and many incomplete scans', () => {
      const completeCount = trials.filter(({ scan }) => scan.isComplete).length
      expect(Math.min(completeCount, trials.length - completeCount)).toBeGreaterThan(40)
    })
  })
})
