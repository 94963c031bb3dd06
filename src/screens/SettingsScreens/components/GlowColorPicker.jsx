import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { GLOW_COLORS } from '../../../core/settings/settingsSchema'
import { selectGlowColor, updateSettings } from '../../../store/settings'
import { useStyles } from '../../../styles/useStyles'
import { Icon, Touchable } from '../../../ui'

export function GlowColorPicker() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const selectedColor = useSelector(selectGlowColor)
  return (
    <View role="radiogroup" aria-label={t('settings.glowColor')} style={styles.group}>
      {Object.entries(GLOW_COLORS).map(([name, glowColor]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`settings.glowColors.${name}`)}
          aria-checked={glowColor === selectedColor}
          onPress={() => dispatch(updateSettings({ glowColor }))}
          style={styles.option}
        >
          <View style={[styles.swatch, { backgroundColor: glowColor }]}>
            {glowColor === selectedColor && <Icon name="check-bold" size={20} tone="black" />}
          </View>
        </Touchable>
      ))}
    </View>
  )
}

const createStyles = ({ space, roundness, touchTarget }) => ({
  group: { flexDirection: 'row', marginHorizontal: -space(0.5), marginTop: space(0.5) },
  option: {
    flex: 1,
    height: touchTarget,
    paddingHorizontal: space(0.5),
    paddingVertical: space(1)
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: roundness }
})
