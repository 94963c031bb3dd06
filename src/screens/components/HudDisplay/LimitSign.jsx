import { memo, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Icon, useDevice } from '../../../ui'
import { HudScaleContext, HudText } from './HudText'

const RECTANGULAR_SIGN_REGION_CODES = ['US', 'CA']

/** The limit in the shape of the region's road sign, filled while it is exceeded. */
export const LimitSign = memo(function LimitSign({ speedLimit, color, isExceeded, isAlertOn }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { system } = useDevice()
  const scale = useContext(HudScaleContext)
  const styles = createStyles(scale)
  const isRectangular = RECTANGULAR_SIGN_REGION_CODES.includes(system.getRegionCode())
  const textColor = isExceeded ? colors.black : colors.text
  const colorStyle = { borderColor: color, backgroundColor: isExceeded ? color : colors.black }

  return (
    <View
      accessible
      aria-label={t(isAlertOn ? 'hud.limitSign' : 'hud.limitSignAlertOff', { speedLimit })}
      style={styles.row}
    >
      {!isAlertOn && <Icon name="bell-off" size={22 * scale} color={color} />}
      <View style={[styles.sign, isRectangular ? styles.rectangle : styles.circle, colorStyle]}>
        {isRectangular && (
          <HudText size={15} color={textColor}>
            {t('hud.limitSignHeading')}
          </HudText>
        )}
        <HudText size={speedLimit < 100 ? 38 : 30} color={textColor} style={styles.digits}>
          {speedLimit}
        </HudText>
      </View>
    </View>
  )
})

const createStyles = scale => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 * scale },
  sign: { height: 84 * scale, alignItems: 'center', justifyContent: 'center' },
  circle: { width: 84 * scale, borderWidth: 8 * scale, borderRadius: 42 * scale },
  rectangle: { width: 72 * scale, borderWidth: 5 * scale, borderRadius: 8 * scale },
  digits: { marginTop: 4 * scale }
})
