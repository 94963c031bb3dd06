import { screen } from '@testing-library/react-native'

import { killProcess, launchStore } from '../dev/launchStore'
import { createDisk } from '../dev/standIns/disk'
import { renderApp } from '../test/support/renderApp'

const DAMAGED_BYTES = new Uint8Array(4096).fill(7)

describe('App', () => {
  it('opens on the Drive tab, one of six', async () => {
    await renderApp()

    expect(screen.getAllByRole('tab')).toHaveLength(6)
    expect(screen.getByRole('tab', { name: 'Drive' })).toBeSelected()
  })

  it('switches tabs', async () => {
    const app = await renderApp()

    await app.openTab('Trips')

    expect(screen.getByRole('tab', { name: 'Trips' })).toBeSelected()
  })

  it('explains a database that will not open', async () => {
    await renderApp({ disk: createDisk({ databaseBytes: DAMAGED_BYTES }) })

    expect(screen.getByText('Your data could not be opened')).toBeVisible()
  })

  it('leaves a database that will not open unchanged', async () => {
    const disk = createDisk({ databaseBytes: DAMAGED_BYTES })

    await renderApp({ disk })

    expect([...disk.readDatabase()]).toEqual([...DAMAGED_BYTES])
  })

  it('explains a database from a newer version', async () => {
    const { device, database } = await launchStore()
    await database.execute('PRAGMA user_version = 999')

    await renderApp(killProcess(device))

    expect(screen.getByText('Update Glowline to open your data')).toBeVisible()
  })
})
