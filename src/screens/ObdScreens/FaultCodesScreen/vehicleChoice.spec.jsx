import { screen } from '@testing-library/react-native'

import { renderFaultCodes, renderFinishedScan } from '../../../../test/support/obdScreens'

const TWO_VEHICLES = [
  { name: 'Focus', make: 'Ford' },
  { name: 'Clio', make: 'Renault' }
]

const getMakeCodeRow = () => screen.getByRole('button', { name: /^P1234/ })

async function chooseAnotherCar(app, make) {
  await app.chooseOption('Another car')
  await app.typeText('Make', make)
  await app.pressAndWait('Use this car', 0)
}

it('uses the make of another car as typed', async () => {
  const app = await renderFaultCodes()
  await app.pressButton('Change')
  await chooseAnotherCar(app, ' vw')

  expect(screen.getByText('With Volkswagen definitions')).toBeOnTheScreen()
})

it("shows no maker's meaning with no vehicle", async () => {
  await renderFinishedScan({ vehicles: [] })

  expect(getMakeCodeRow()).toHaveTextContent(/Unknown code \(engine or transmission\)/)
})

it('describes the scan for a vehicle that is added from it', async () => {
  const app = await renderFinishedScan({ vehicles: [] })
  await app.pressRow('Add vehicle')
  await app.typeText('Name', 'Fiesta')
  await app.typeText('Make', 'Ford')
  await app.typeText('Odometer', '90000')
  await app.pressAndWait('Save', 0)
  await app.chooseOption('Fiesta')

  expect(getMakeCodeRow()).toHaveTextContent(/Ford definition/)
})

describe('changing the vehicle after a scan', () => {
  async function changeToClio(answer) {
    const app = await renderFinishedScan({ vehicles: TWO_VEHICLES })
    await app.pressButton('Change')
    await app.chooseOption('Clio')
    await app.pressAndWait(answer, 0)
    return app
  }

  it("drops the first maker's meaning when the scan is moved", async () => {
    await changeToClio('Move scan')

    expect(getMakeCodeRow()).toHaveTextContent(/Unknown code/)
  })

  it('can leave the scan with its own vehicle', async () => {
    const app = await changeToClio('Leave it')
    await app.pressButton('Scan history')

    expect(screen.getByText('Focus')).toBeOnTheScreen()
  })
})

describe('a scan with another VIN', () => {
  async function renderVinQuestion() {
    const app = await renderFinishedScan({ vehicles: TWO_VEHICLES, car: 'healthy' })
    await app.moveAdapterToCar('faulty')
    await app.pressAndWait('Scan again')
    return app
  }

  it('asks before it is filed', async () => {
    await renderVinQuestion()

    expect(screen.getByText(/is not the one remembered for Focus/)).toBeOnTheScreen()
  })

  it("has no maker's meanings while the question is unanswered", async () => {
    const app = await renderVinQuestion()
    await app.pressButton('Decide later')

    expect(getMakeCodeRow()).toHaveTextContent(/Unknown code/)
  })

  it('is described for the make in the answer', async () => {
    const app = await renderVinQuestion()
    await chooseAnotherCar(app, 'Lincoln')

    expect(getMakeCodeRow()).toHaveTextContent(/Lincoln definition/)
  })
})
