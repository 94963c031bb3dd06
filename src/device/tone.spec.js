import { createClockStandIn } from '../../dev/standIns/clock'
import { createToneStandIn } from '../../dev/standIns/tone'
import { describeOnEachPlatform } from '../../test/device/contracts/platforms'
import { declareToneContract } from '../../test/device/contracts/tone'
import Sound, { soundFake } from '../../test/device/fakes/sound'
import { createTone } from './tone'

jest.mock('react-native-sound', () => require('../../test/device/fakes/sound'))

describe('tone stand-in', () => {
  declareToneContract(() => {
    const tone = createToneStandIn()
    return { tone, getPlayCount: tone.controls.playCount.getValue }
  })
})

describeOnEachPlatform('tone adapter', () => {
  let clock
  let tone

  beforeEach(() => {
    soundFake.reset()
    clock = createClockStandIn()
    tone = createTone({ clock })
  })

  declareToneContract(() => ({ tone, getPlayCount: () => soundFake.playbacks.length }))

  it('mixes with music, also after another library changed the category', async () => {
    await tone.playAlert()
    Sound.setCategory('Ambient')
    await tone.playAlert()
    expect(soundFake.playbacks[1].category).toEqual({ name: 'Playback', mixWithOthers: true })
  })

  it('leaves no sound or timer after playback', async () => {
    await tone.playAlert()
    expect(soundFake.loadedCount).toBe(0)
    expect(clock.controls.getTimerCount()).toBe(0)
  })

  it('releases a sound whose playback never starts', async () => {
    soundFake.canStartPlayback = false
    await Promise.all([tone.playAlert(), clock.controls.advance(3000)])
    expect(soundFake.loadedCount).toBe(0)
  })

  it('resolves if the sound cannot be loaded', async () => {
    soundFake.canLoad = false
    await expect(tone.playAlert()).resolves.toBeUndefined()
  })
})
