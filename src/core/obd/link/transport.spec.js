import { advanceUntilSettled } from '../../../../dev/standIns/advanceUntilSettled'
import { createClockStandIn } from '../../../../dev/standIns/clock'
import { createScriptedChannel } from '../../../../test/support/scriptedChannel'
import { createObdTransport, MAX_REPLY_LENGTH, sendAllowingTimeout } from './transport'

const VERSION_REPLY = 'ELM327 v1.5\r\r>'
const RPM_REPLY = '41 0C 1A F8\r\r>'
const SPEED_REPLY = '41 0D 32\r\r>'

/** `chunksByCommand` scripts the adapter; other commands get no reply. */
function createFixture(chunksByCommand = {}) {
  const clock = createClockStandIn()
  const channel = createScriptedChannel(command => chunksByCommand[command] ?? [])
  const transport = createObdTransport({ channel, clock })
  const onLoss = jest.fn()
  transport.subscribeToLoss(onLoss)
  const settle = promise => advanceUntilSettled(clock, promise)
  // Resolves with the reply or with the error's code.
  const send = command => settle(transport.send(command).catch(error => error.code))
  return { ...channel.controls, channel, clock, transport, onLoss, settle, send }
}

describe('ObdTransport', () => {
  it('ends a command with CR alone', async () => {
    const { send, writes } = createFixture({ '010C': [RPM_REPLY] })
    await send('010C')
    expect(writes).toEqual(['010C\r'])
  })

  it('joins chunks up to the prompt', async () => {
    const { send } = createFixture({ '010C': ['41 0C', ' 1A F8\r', '\r>'] })
    expect(await send('010C')).toBe(RPM_REPLY)
  })

  it('sends one command at a time', async () => {
    const { transport, clock, writes, receive } = createFixture({ '010D': [SPEED_REPLY] })
    const replies = Promise.all([transport.send('010C'), transport.send('010D')])
    await clock.controls.advance(100)
    expect(writes).toEqual(['010C\r'])
    receive(RPM_REPLY)
    expect(await replies).toEqual([RPM_REPLY, SPEED_REPLY])
  })

  it.each([
    ['an AT command', 'ATE0', [], 3000],
    ['a request', '03', [], 6000],
    ['a clear request', '04', [], 15000],
    ['a protocol search', '0100', ['SEARCHING...\r'], 30000],
    ['a K-line initialisation', '03', ['BUS INIT: ', '.'], 30000]
  ])('times %s out after its own duration', async (_, command, chunks, timeoutMs) => {
    const { send, clock } = createFixture({ [command]: chunks })
    expect(await send(command)).toBe('timeout')
    expect(clock.getMonotonicTimeMs()).toBe(timeoutMs)
  })

  it('waits again after each "busy" line', async () => {
    const { send, clock, receive } = createFixture()
    clock.setTimeout(() => receive('7E8 03 7F 03 78 \r'), 5000)
    clock.setTimeout(() => receive('7E8 03 7F 03 78 \r'), 10000)
    clock.setTimeout(() => receive('7E8 02 43 00 \r\r>'), 15000)
    expect(await send('03')).toContain('43 00')
  })

  it('gives up after a minute on a module that stays busy', async () => {
    const { send, clock, receive } = createFixture()
    for (let timeMs = 4000; timeMs < 100000; timeMs += 4000) {
      clock.setTimeout(() => receive('7F 03 78\r'), timeMs)
    }
    await send('03')
    expect(clock.getMonotonicTimeMs()).toBe(60000)
  })

  it('abandons a reply that outgrows the buffer without waiting', async () => {
    const { transport } = createFixture({ '03': ['0'.repeat(MAX_REPLY_LENGTH), '0'] })
    await expect(transport.send('03')).rejects.toMatchObject({ code: 'timeout' })
  })

  it.each([
    ['before the version', ['41 0D 63\r\r>', VERSION_REPLY]],
    ['in one chunk with the version', [`41 0D 63\r\r>${VERSION_REPLY}`]],
    ['from an adapter that refuses ATI', ['41 0D 63\r\r>', '?\r\r>']]
  ])('discards a late reply that arrives %s', async (_, syncChunks) => {
    const script = { ATI: syncChunks }
    const { send } = createFixture(script)
    await send('010D')
    script['010D'] = [SPEED_REPLY]
    expect(await send('010D')).toBe(SPEED_REPLY)
  })

  it('does not take a late version for the reply to a request', async () => {
    const { send } = createFixture({ '010C': [VERSION_REPLY, RPM_REPLY] })
    expect(await send('010C')).toBe(RPM_REPLY)
  })

  it('sends no request to an adapter that has not prompted since a timeout', async () => {
    const { send, writes } = createFixture()
    await send('010C')
    await send('0104')
    expect(writes).toEqual(['010C\r', 'ATI\r'])
  })

  it('reports the loss of the link at the third timeout in a row', async () => {
    const { send, onLoss } = createFixture({ ATI: [VERSION_REPLY] })
    const results = [await send('010C'), await send('010C'), await send('010C')]
    expect(results).toEqual(['timeout', 'timeout', 'connectionLost'])
    expect(onLoss).toHaveBeenCalledTimes(1)
  })

  it('restarts the count of timeouts after a reply', async () => {
    const { send, onLoss } = createFixture({ ATI: [VERSION_REPLY], '010D': [SPEED_REPLY] })
    for (const command of ['010C', '010C', '010D', '010C', '010C']) await send(command)
    expect(onLoss).not.toHaveBeenCalled()
  })

  it('fails the pending command at once when the channel disconnects', async () => {
    const { send, clock, disconnect } = createFixture()
    clock.setTimeout(disconnect, 100)
    expect(await send('03')).toBe('connectionLost')
    expect(clock.controls.getTimerCount()).toBe(0)
  })

  it('reports a failed write as the loss of the link', async () => {
    const { send, channel } = createFixture()
    channel.write = () => Promise.reject(new Error('write failed'))
    expect(await send('03')).toBe('connectionLost')
  })

  it('does not report its own close as a loss', async () => {
    const { send, transport, onLoss } = createFixture()
    transport.close()
    await send('03')
    expect(onLoss).not.toHaveBeenCalled()
  })
})

describe('sendAllowingTimeout', () => {
  it('returns the text that arrived before the timeout', async () => {
    const { transport, settle } = createFixture({ '04': ['7E8 01 44\r'] })
    expect(await settle(sendAllowingTimeout(transport, '04'))).toBe('7E8 01 44\r')
  })

  it('does not return part of a late reply to an earlier command', async () => {
    const { transport, settle, send } = createFixture({ ATI: ['41 0D 00\r'] })
    await send('010D')
    expect(await settle(sendAllowingTimeout(transport, '010D'))).toBe('')
  })
})
