import { screen } from '@testing-library/react-native'

import { killProcess, launchStore } from '../../dev/launchStore'
import { renderFinishedScan, renderObdTab } from '../support/obdScreens'

it('check 6: Live Data shows 1726 RPM for the reply 41 0C 1A F8', async () => {
  const app = await renderObdTab()
  app.controls.setPidReply('0C', '41 0C 1A F8')

  await app.connectAdapter()
  await app.advanceClock(1000)

  expect(screen.getByLabelText(/^RPM/)).toHaveTextContent(/^1726/)
})

it("check 7: a scan that returns P1234 shows the description of the active vehicle's make", async () => {
  await renderFinishedScan({ car: { modules: [{ storedCodes: ['P1234'] }] } })

  expect(screen.getByRole('button', { name: /^P1234/ })).toHaveTextContent(
    /Fuel pump driver module.*Ford definition/
  )
})

it('check 8: confirming Clear sends mode 04 and saves the scan with cleared = true', async () => {
  const app = await renderFinishedScan({ car: { modules: [{ storedCodes: ['P0301'] }] } })

  await app.pressButton('Clear')
  expect(
    screen.getByText(/This resets the check-engine light and readiness monitors/)
  ).toBeOnTheScreen()
  expect(app.controls.getCommands()).not.toContain('04')
  await app.pressAndWait('Clear codes')

  expect(app.controls.getCommands()).toContain('04')
  const { database } = await launchStore(killProcess(app.device))
  expect(await database.execute('SELECT codes, cleared FROM scans ORDER BY sequence')).toEqual([
    { codes: '["P0301"]', cleared: 1 },
    { codes: '[]', cleared: 0 }
  ])
})
