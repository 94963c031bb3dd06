import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatDescription, formatModuleNames, formatSource } from '../../../core/obd/presentation'
import { useStyles } from '../../../styles/useStyles'
import { AppText, Icon, StatusTag, Touchable } from '../../../ui'
import { CHANGE_TONES, VERDICT_APPEARANCE } from '../appearance'

export function FindingRow({ finding, change, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { code, explanation, urgency, statuses, moduleIds } = finding
  const details = [
    formatModuleNames(t, moduleIds),
    explanation && formatSource(t, explanation),
    ...statuses.slice(1).map(status => t(`obd.statuses.${status}.also`))
  ]

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.content}>
        <View style={styles.heading}>
          <AppText variant="figure">{code}</AppText>
          {explanation && (
            <StatusTag label={t(`obd.urgency.${urgency}`)} {...VERDICT_APPEARANCE[urgency]} />
          )}
          {change && (
            <View style={styles.change}>
              <StatusTag label={t(`obd.changes.${change}`)} tone={CHANGE_TONES[change]} />
            </View>
          )}
        </View>
        {explanation && <AppText>{formatDescription(t, explanation)}</AppText>}
        <AppText variant="caption" tone="muted">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  )
}

const createStyles = ({ colors, space, roundness }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space(1.5),
    borderBottomWidth: 1,
    borderBottomColor: colors.rule
  },
  content: { flex: 1, gap: space(0.25) },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space(1.5) },
  change: {
    paddingHorizontal: space(0.75),
    backgroundColor: colors.raised,
    borderRadius: roundness
  }
})
