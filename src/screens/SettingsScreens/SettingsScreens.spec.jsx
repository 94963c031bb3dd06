import { screen } from '@testing-library/react-native'

import { version } from '../../../package.json'
import { renderApp } from '../../../test/support/renderApp'

async function renderSettings() {
  const app = await renderApp()
  await app.openTab('Settings')
  return app
}

const getPreviewPart = testId => screen.getByTestId(testId, { includeHiddenElements: true })

describe('Settings', () => {
  it('previews the glow colour', async () => {
    const app = await renderSettings()

    await app.pressByRole('radio', 'Green')

    expect(getPreviewPart('hud-speed')).toHaveStyle({ color: '#3DFF8A' })
  })

  it('previews the intensity', async () => {
    const app = await renderSettings()

    await app.pressButton('Decrease glow intensity')

    expect(getPreviewPart('hud-display')).toHaveStyle({ opacity: 0.9 })
  })

  it('converts the limit when the unit changes', async () => {
    const app = await renderSettings()

    await app.pressByRole('radio', 'mph')

    expect(screen.getByText('75')).toBeVisible()
  })

  it('shows the version on the About page', async () => {
    const app = await renderSettings()

    await app.pressButton(/About Glowline/)

    expect(screen.getByLabelText(`Version: ${version}`)).toBeVisible()
  })

  it('shows the text of a licence', async () => {
    const app = await renderSettings()
    await app.pressButton(/About Glowline/)
    await app.pressButton(/Open-source licences/)

    await app.pressButton(/fonts\/barlow/)

    expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen()
  })

  it('refuses to delete all data until DELETE is typed', async () => {
    const app = await renderSettings()
    await app.pressButton('Delete all data')

    await app.typeText('Type DELETE to confirm', 'DELET')

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled()
  })

  it('returns to the first-launch Drive tab after deleting all data', async () => {
    const app = await renderSettings()
    await app.pressButton('Delete all data')
    await app.typeText('Type DELETE to confirm', 'Delete ')

    await app.pressButton('Delete everything')

    expect(await screen.findByText('Add your first vehicle (optional)')).toBeVisible()
  })
})
