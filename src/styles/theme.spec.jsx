import Color from 'color'

import { GLOW_COLORS } from '../core/settings/settingsSchema'
import { createTheme } from './theme'

it.each(Object.keys(GLOW_COLORS))('keeps a text contrast of 4.5 with the %s glow', name => {
  const { colors } = createTheme(GLOW_COLORS[name])

  const contrasts = ['text', 'muted', 'accent', 'warning', 'danger'].flatMap(tone =>
    ['background', 'surface', 'raised'].map(ground =>
      Color(colors[tone]).contrast(Color(colors[ground]))
    )
  )

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5)
})
