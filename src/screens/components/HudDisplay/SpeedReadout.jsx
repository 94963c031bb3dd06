import { memo, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { HudScaleContext, HudText } from './HudText'

export const SPEED_READOUT_WIDTH = 356

const HEIGHT = 232
// The font's digits are 0.69 em tall, which makes them just over half of the display's height.
const DIGIT_FONT_SIZE = 264
// Narrowed, so that three digits of that height leave room for the side columns.
const DIGIT_SCALE_X = 0.72
// Wider than three digits, so that rounding can never wrap the text.
const DIGITS_WIDTH = 480
const STALE_OPACITY = 0.4

/** The digits have one width and are aligned right, so nothing moves when 99 becomes 100. */
export const SpeedReadout = memo(function SpeedReadout({ value, unit, color, isStale, isFramed }) {
  const { t } = useTranslation()
  const styles = createStyles(useContext(HudScaleContext))
  const isUnknown = value === null
  return (
    <View
      accessible
      aria-label={isUnknown ? t('hud.speedUnknown') : t('hud.speed', { value, unit })}
      style={[styles.readout, isStale && styles.stale]}
    >
      {isFramed && <View testID="hud-alert-frame" style={[styles.frame, { borderColor: color }]} />}
      <HudText
        testID="hud-speed"
        size={DIGIT_FONT_SIZE}
        color={color}
        style={[styles.digits, isUnknown && styles.dashes]}
      >
        {isUnknown ? t('hud.unknownValue') : value}
      </HudText>
    </View>
  )
})

const createStyles = scale => ({
  readout: { width: SPEED_READOUT_WIDTH * scale, height: HEIGHT * scale },
  stale: { opacity: STALE_OPACITY },
  frame: { flex: 1, borderWidth: 9 * scale, borderRadius: 20 * scale },
  digits: {
    position: 'absolute',
    top: -2 * scale,
    left: -72 * scale,
    width: DIGITS_WIDTH * scale,
    height: DIGIT_FONT_SIZE * scale,
    textAlign: 'right',
    transform: [{ scaleX: DIGIT_SCALE_X }]
  },
  dashes: { left: ((SPEED_READOUT_WIDTH - DIGITS_WIDTH) / 2) * scale, textAlign: 'center' }
})
