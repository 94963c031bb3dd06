import { killProcess, launchStore } from '../../../dev/launchStore'
import { createDisk } from '../../../dev/standIns/disk'
import { selectToast } from '../app'
import { selectSettings, updateSettings } from '.'

async function launchWithStoredText(text) {
  const { store } = await launchStore({
    disk: createDisk({ keyValues: [['persist:settings', text]] })
  })
  return selectSettings(store.getState())
}

// redux-persist writes from a real timer, which flush bypasses.
const flushSettings = store =>
  store.dispatch((dispatch, getState, { services }) => services.settingsStorage.flush())

describe('settings persistence', () => {
  it('keeps a change across a relaunch', async () => {
    const { store, device } = await launchStore()
    store.dispatch(updateSettings({ mirror: true }))
    await flushSettings(store)

    const relaunched = await launchStore(killProcess(device))

    expect(selectSettings(relaunched.store.getState()).mirror).toBe(true)
  })

  it('keeps the first unit when the region changes later', async () => {
    const { store, device } = await launchStore({ regionCode: 'US' })
    await flushSettings(store)

    const relaunched = await launchStore({ ...killProcess(device), regionCode: 'FR' })

    expect(selectSettings(relaunched.store.getState()).speedUnit).toBe('mph')
  })

  it('keeps the other values when one is not JSON', async () => {
    const settings = await launchWithStoredText(
      JSON.stringify({ mirror: 'true', intensity: '0.5}' })
    )

    expect(settings).toMatchObject({ mirror: true, intensity: 1 })
  })

  it.each(['{"mirror":"tr', 'null', '[]', '7'])(
    'starts from defaults when %p is stored',
    async text => {
      expect(await launchWithStoredText(text)).toMatchObject({ mirror: false, speedLimit: 120 })
    }
  )

  it('tells the user when a change cannot be saved', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {})
    const { store, device } = await launchStore()
    device.controls.setDiskFull(true)

    store.dispatch(updateSettings({ mirror: true }))
    await flushSettings(store)

    expect(selectToast(store.getState()).text).toMatch('could not be saved')
  })
})
