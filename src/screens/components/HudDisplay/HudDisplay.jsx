import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { getEffectiveIntensity } from '../../../core/settings/intensity'
import { selectSettings } from '../../../store/settings'
import { useFormatters } from '../../hooks/useFormatters'
import { HudFigure } from './HudFigure'
import { HudScaleContext, HudText } from './HudText'
import { LimitSign } from './LimitSign'
import { LiveRoute } from './LiveRoute'
import { RecordingIndicator } from './RecordingIndicator'
import { SPEED_READOUT_WIDTH, SpeedReadout } from './SpeedReadout'
import { StatusLine } from './StatusLine'
import { ClockFigure, TripTimeFigure } from './TimeFigures'

export const HUD_DESIGN_SIZE = { width: 640, height: 360 }

const PADDING = 12
const MIN_COLUMN_WIDTH = (HUD_DESIGN_SIZE.width - SPEED_READOUT_WIDTH) / 2 - PADDING
const ROUTE_HEIGHT = 184
// At intensity 0 the display is as dim as it can be while still being there.
const MIN_OPACITY = 0.08
const CARDINAL_KEYS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw']

/** The display, for the HUD and its preview in Settings. `drive` is shaped as the drive slice. */
export function HudDisplay({ width, height, drive, warning, isRecording }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const settings = useSelector(selectSettings)
  const { formatSpeed, formatAltitude, formatDistance } = useFormatters()
  const scale = Math.min(width / HUD_DESIGN_SIZE.width, height / HUD_DESIGN_SIZE.height)
  const columnWidth = (width - (SPEED_READOUT_WIDTH + 2 * PADDING) * scale) / 2
  const styles = useMemo(() => createStyles(scale, columnWidth), [scale, columnWidth])

  const { signal, speedMps, headingDeg, altitudeM, isOverLimit } = drive
  const color = isOverLimit ? colors.speedAlert : colors.accent
  const speed = formatSpeed(speedMps ?? 0)
  const unknownFigure = { value: t('hud.unknownValue') }
  const formatHeading = () => ({
    value: t(`hud.cardinals.${CARDINAL_KEYS[Math.round(headingDeg / 45) % CARDINAL_KEYS.length]}`),
    unit: t('hud.degrees', { headingDeg })
  })
  const appearance = {
    width,
    height,
    opacity: Math.max(getEffectiveIntensity(settings), MIN_OPACITY),
    transform: [
      { scaleX: settings.mirror ? -1 : 1 },
      { rotate: settings.rotate180 ? '180deg' : '0deg' }
    ]
  }

  return (
    <HudScaleContext value={scale}>
      <View testID="hud-display" style={[styles.display, appearance]}>
        <View style={styles.leftColumn}>
          <ClockFigure />
          <HudFigure
            isLabelShown
            label={t('hud.heading')}
            size={44}
            {...(headingDeg === null ? unknownFigure : formatHeading())}
          />
          <HudFigure
            isLabelShown
            label={t('hud.altitude')}
            {...(altitudeM === null ? unknownFigure : formatAltitude(altitudeM))}
          />
          <TripTimeFigure startedAtMonotonicMs={drive.startedAtMonotonicMs} />
        </View>

        <View style={styles.centerColumn}>
          <StatusLine signal={signal} isOverLimit={isOverLimit} warning={warning} />
          <SpeedReadout
            value={speedMps === null ? null : speed.value}
            unit={speed.unit}
            color={color}
            isStale={signal === 'stale'}
            isFramed={isOverLimit}
          />
          <View style={styles.unitRow}>
            <View>{isRecording && <RecordingIndicator />}</View>
            {signal === 'waiting' ? (
              <HudText size={17} style={styles.hint}>
                {t('hud.waitingHint')}
              </HudText>
            ) : (
              <HudText size={32} color={color}>
                {speed.unit}
              </HudText>
            )}
          </View>
        </View>

        <View style={styles.rightColumn}>
          <LimitSign
            speedLimit={settings.speedLimit}
            color={color}
            isExceeded={isOverLimit}
            isAlertOn={settings.alertOn}
          />
          {drive.route.length > 0 && (
            <LiveRoute route={drive.route} width={columnWidth} height={ROUTE_HEIGHT * scale} />
          )}
          <HudFigure label={t('hud.distance')} {...formatDistance(drive.distanceM)} />
        </View>
      </View>
    </HudScaleContext>
  )
}

const createStyles = (scale, columnWidth) => ({
  display: { flexDirection: 'row', padding: PADDING * scale },
  leftColumn: {
    width: columnWidth,
    paddingLeft: (columnWidth - MIN_COLUMN_WIDTH * scale) / 2,
    justifyContent: 'space-between',
    paddingVertical: 8 * scale
  },
  centerColumn: { width: SPEED_READOUT_WIDTH * scale, justifyContent: 'center' },
  rightColumn: {
    width: columnWidth,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 8 * scale
  },
  unitRow: {
    height: 52 * scale,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 22 * scale
  },
  hint: { flex: 1, textAlign: 'center' }
})
