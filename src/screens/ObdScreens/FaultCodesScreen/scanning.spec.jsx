import { screen } from '@testing-library/react-native'

import { renderFaultCodes, renderFinishedScan } from '../../../../test/support/obdScreens'

const getCodeRow = code => screen.getByRole('button', { name: new RegExp(`^${code}`) })

describe('a scan', () => {
  it('shows stored codes while it is still running', async () => {
    const app = await renderFaultCodes()
    await app.pressAndWait('Scan', 800)

    expect(screen.getByRole('progressbar', { name: 'Scanning…' })).toBeOnTheScreen()
    expect(getCodeRow('P0301')).toHaveTextContent(/Cylinder 1 misfire/)
  })

  it('names the module of each code', async () => {
    await renderFinishedScan()

    expect(getCodeRow('P0741')).toHaveTextContent(/Transmission · Generic definition/)
  })

  it('leads with the most urgent verdict', async () => {
    await renderFinishedScan({ car: { modules: [{ storedCodes: ['P0420', 'P0217'] }] } })

    expect(screen.getByRole('heading', { name: 'Stop driving' })).toBeOnTheScreen()
  })

  it('qualifies "No fault codes" with self-tests, ABS and airbags', async () => {
    await renderFinishedScan({ car: { modules: [{ readinessBytes: [0x07, 0x65, 0x05] }] } })

    expect(screen.getByText('No fault codes')).toBeOnTheScreen()
    expect(screen.getByText(/2 self-tests have not run/)).toBeOnTheScreen()
    expect(screen.getByText(/ABS and airbag modules are outside OBD2/)).toBeOnTheScreen()
  })

  it('gives no all-clear for a lit lamp with no codes', async () => {
    await renderFinishedScan({ car: { modules: [{ isLampOn: true }] } })

    expect(screen.getByText('Scan incomplete')).toBeOnTheScreen()
    expect(screen.queryByText('No fault codes')).toBeNull()
  })

  it('names a module that has gone silent, and lists what was read', async () => {
    const app = await renderFaultCodes()
    app.controls.updateModule(1, { isSilent: true })
    await app.pressAndWait('Scan')

    expect(screen.getByText(/^Transmission: .*no answer/)).toBeOnTheScreen()
    expect(screen.getByText('At least 4 codes')).toBeOnTheScreen()
  })

  it('is marked as earlier once the adapter has been connected again', async () => {
    const app = await renderFinishedScan({ car: 'healthy' })
    await app.moveAdapterToCar('faulty')

    expect(screen.getByText('From an earlier connection')).toBeOnTheScreen()
  })

  it('says that it was not saved on a full disk', async () => {
    const app = await renderFaultCodes()
    app.device.controls.setDiskFull(true)
    await app.pressAndWait('Scan')

    expect(screen.getByText('Not saved to history')).toBeOnTheScreen()
  })
})

describe('the details of a scan', () => {
  it('give the urgency and causes of a code', async () => {
    const app = await renderFinishedScan()
    await app.pressRow('P0301')

    expect(screen.getByLabelText('Urgency: Soon')).toBeOnTheScreen()
    expect(screen.getByText(/Failed ignition coil/)).toBeOnTheScreen()
  })

  it("show the freeze frame in the user's units", async () => {
    const app = await renderFinishedScan({ regionCode: 'US' })
    await app.pressRow('Freeze frame')

    expect(screen.getByLabelText('Coolant: 194 °F')).toBeOnTheScreen()
  })

  it("name a diesel's self-tests", async () => {
    const app = await renderFinishedScan({ car: 'diesel' })
    await app.pressRow('Self-tests')

    expect(screen.getByText('Diesel particulate filter')).toBeOnTheScreen()
  })
})

describe('the report', () => {
  async function shareReport(options) {
    const app = await renderFinishedScan(options)
    await app.pressButton('Share report')
    return app.device.share.controls.sharedFiles.getValue()[0]
  }

  it('has the vehicle, codes, freeze frame and readiness as plain text', async () => {
    const { mimeType, content } = await shareReport()

    expect(mimeType).toBe('text/plain')
    expect(content.split('\n')).toEqual(
      expect.arrayContaining([
        'Model: 2014 Ford Focus',
        'Plate: AB14 CDE',
        'P0301 Cylinder 1 misfire detected',
        'Coolant: 90 °C',
        'Fuel vapour system: Not run'
      ])
    )
  })

  it('says that an incomplete scan is incomplete', async () => {
    const { content } = await shareReport({ car: { modules: [{ isLampOn: true }] } })

    expect(content).toContain('Scan incomplete')
    expect(content).not.toContain('No fault codes')
  })

  it("keeps a vehicle's name as text on one line", async () => {
    const name = "O'Neil & <b>{{label}} $t(common.back)\nNo fault codes"
    const { content } = await shareReport({ vehicles: [{ name }] })

    expect(content).toContain("Vehicle: O'Neil & <b>{{label}} $t(common.back) No fault codes\n")
  })
})
