import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectSettings } from '../../../store/settings'
import { useStyles } from '../../../styles/useStyles'
import { convertSpeedToMps } from '../../../tools/units'
import { HUD_DESIGN_SIZE, HudDisplay } from '../../components/HudDisplay/HudDisplay'

const BORDER_WIDTH = 1

const TRIP_START = {
  signal: 'live',
  headingDeg: 0,
  altitudeM: 0,
  distanceM: 0,
  startedAtMonotonicMs: null,
  route: [],
  isOverLimit: false
}

/** The real display in miniature, as it looks when driving at the limit. */
export function HudPreview({ width }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { speedLimit, speedUnit } = useSelector(selectSettings)
  const displayWidth = width - 2 * BORDER_WIDTH
  return (
    <View accessible role="img" aria-label={t('settings.preview')} style={styles.frame}>
      <View aria-hidden>
        <HudDisplay
          width={displayWidth}
          height={(displayWidth * HUD_DESIGN_SIZE.height) / HUD_DESIGN_SIZE.width}
          drive={{ ...TRIP_START, speedMps: convertSpeedToMps(speedLimit, speedUnit) }}
        />
      </View>
    </View>
  )
}

const createStyles = ({ colors, roundness }) => ({
  frame: {
    overflow: 'hidden',
    backgroundColor: colors.black,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.rule,
    borderRadius: roundness
  }
})
