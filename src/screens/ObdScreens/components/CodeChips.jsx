import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/useStyles'
import { AppText } from '../../../ui'
import { CHANGE_TONES } from '../appearance'

/** Lists the first `maxCount` of `codes`, each with its entry of `changeByCode`. */
export function CodeChips({ codes, changeByCode, maxCount = Infinity }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.chips}>
      {codes.slice(0, maxCount).map(code => {
        const change = changeByCode[code]
        return (
          <AppText
            key={code}
            variant="label"
            tone={change === 'gone' ? 'muted' : 'text'}
            style={styles.chip}
          >
            {code}
            {change && (
              <AppText
                variant="label"
                tone={CHANGE_TONES[change]}
              >{` ${t(`obd.changes.${change}`)}`}</AppText>
            )}
          </AppText>
        )
      })}
      {codes.length > maxCount && (
        <AppText variant="caption" tone="muted">
          {t('obd.history.moreCodes', { count: codes.length - maxCount })}
        </AppText>
      )}
    </View>
  )
}

const createStyles = ({ colors, space, roundness }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space(0.5) },
  chip: {
    paddingHorizontal: space(1),
    paddingTop: space(0.75),
    paddingBottom: space(0.5),
    backgroundColor: colors.raised,
    borderRadius: roundness
  }
})
