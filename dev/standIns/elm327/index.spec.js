import { decodeLatin1, encodeLatin1 } from '../../../src/core/obd/protocol/bytes'
import { createClockStandIn } from '../clock'
import { createElm327 } from '.'

/** Returns `send(command, waitMs)`, which resolves with the notifications that followed. */
async function startSimulator(car) {
  const clock = createClockStandIn()
  const elm327 = createElm327({ clock })
  elm327.controls.setCar(car)
  const chunks = []
  elm327.subscribe(bytes => chunks.push(decodeLatin1(bytes)))

  async function send(command, waitMs = 5000) {
    elm327.write(encodeLatin1(`${command}\r`))
    await clock.controls.advance(waitMs)
    return chunks.splice(0)
  }
  for (const command of ['ATE0', 'ATL0', '0100']) await send(command)
  return send
}

describe('the ELM327 simulator', () => {
  it('interleaves the frames of two CAN modules', async () => {
    const send = await startSimulator('faulty')
    await send('ATH1')
    expect((await send('03')).join('')).toBe(
      '7E8 10 08 43 03 03 01 04 20 \r7E9 04 43 01 07 41 \r7E8 21 12 34 AA AA AA AA AA \r\r>'
    )
  })

  it('pads K-line codes to three a line', async () => {
    const send = await startSimulator('kLine')
    expect((await send('03')).join('')).toBe('43 01 33 01 71 03 02 \r43 05 05 00 00 00 00 \r\r>')
  })

  it('sends at most 20 bytes a notification', async () => {
    const send = await startSimulator('faulty')
    expect(Math.max(...(await send('0902')).map(chunk => chunk.length))).toBe(20)
  })

  it('answers STOPPED to a command that interrupts another', async () => {
    const send = await startSimulator('faulty')
    await send('03', 10)
    expect(await send('010C')).toEqual(['STOPPED\r\r>'])
  })
})
