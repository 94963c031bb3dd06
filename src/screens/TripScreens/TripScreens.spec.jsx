import { fireEvent, screen } from '@testing-library/react-native'

import { killProcess, launchStore } from '../../../dev/launchStore'
import { writeSampleTrips } from '../../../dev/sampleData/trips'
import { countCanvasPixels } from '../../../test/support/canvasPixels'
import { renderApp } from '../../../test/support/renderApp'

async function renderTrips({ pointCount, hasMapToken } = {}) {
  const { device, database } = await launchStore({ hasMapToken })
  await writeSampleTrips(database, { seed: 3, tripCount: 3, pointCount })
  const app = await renderApp(killProcess(device))
  await app.openTab('Trips')
  return app
}

async function openNewestTrip(app) {
  await app.runAndSettle(() => fireEvent.press(screen.getAllByTestId('trip-row')[0]))
  return app
}

const renderTripDetail = async options => openNewestTrip(await renderTrips(options))

describe('Trips', () => {
  it('says how to get a first trip', async () => {
    const app = await renderApp()

    await app.openTab('Trips')

    expect(screen.getByText('No trips yet')).toBeVisible()
  })

  it('marks an interrupted trip', async () => {
    await renderTrips()

    expect(screen.getAllByTestId('trip-row')[2]).toContainElement(screen.getByText('Interrupted'))
  })

  it('removes a deleted trip from the list', async () => {
    const app = await renderTripDetail()

    await app.pressButton('Delete trip')
    await app.pressButton('Delete')

    expect(screen.getAllByTestId('trip-row')).toHaveLength(2)
  })

  it('marks the position of a trip with a single point', async () => {
    await renderTripDetail({ pointCount: 1 })

    expect(
      await countCanvasPixels(screen.getByLabelText('Route on a grid'), '#EAF2F5')
    ).toBeGreaterThan(100)
  })

  it('explains a trip with no points', async () => {
    await renderTripDetail({ pointCount: 0 })

    expect(screen.getByText(/too weak/)).toBeVisible()
  })
})

describe('map tiles', () => {
  const CONSENT_TITLE = 'Show trips on a street map?'

  it('does not ask in a build with no token', async () => {
    await renderTripDetail()

    expect(screen.queryByText(CONSENT_TITLE)).toBeNull()
  })

  it('does not load the SDK while it asks', async () => {
    const { device } = await renderTripDetail({ hasMapToken: true })

    expect(screen.getByText(CONSENT_TITLE)).toBeOnTheScreen()
    expect(device.map.controls.getLoadCount()).toBe(0)
  })

  it('neither asks again nor loads the SDK after a refusal', async () => {
    const app = await renderTripDetail({ hasMapToken: true })
    await app.pressButton('Keep the grid')
    await app.pressButton('Back')

    await openNewestTrip(app)

    expect(screen.queryByText(CONSENT_TITLE)).toBeNull()
    expect(app.device.map.controls.getLoadCount()).toBe(0)
  })

  it('shows the map after consent', async () => {
    const app = await renderTripDetail({ hasMapToken: true })

    await app.pressButton('Load maps')

    expect(await screen.findByLabelText('Route on a map')).toBeVisible()
  })

  it('falls back to the grid on a tile error', async () => {
    const app = await renderTripDetail({ hasMapToken: true })
    await app.pressButton('Load maps')

    fireEvent(await screen.findByTestId('tile-map'), 'error')

    expect(screen.getByLabelText('Route on a grid')).toBeVisible()
  })
})
