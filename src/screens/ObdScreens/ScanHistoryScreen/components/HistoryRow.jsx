import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { groupCodesByChange, listCodes } from '../../../../core/obd/history'
import { useStyles } from '../../../../styles/useStyles'
import { AppText, Icon, StatusTag, Touchable } from '../../../../ui'
import { useFormatters } from '../../../hooks/useFormatters'
import { CHANGE_TONES, CLEAR_OUTCOME_APPEARANCE, VERDICT_APPEARANCE } from '../../appearance'

function getResultTag(t, isComplete, codeCount) {
  if (isComplete && codeCount > 0) {
    return {
      tone: 'text',
      icon: 'engine-outline',
      label: t('obd.scan.codeCount', { count: codeCount })
    }
  }
  const verdict = isComplete ? 'noCodes' : 'incomplete'
  return { ...VERDICT_APPEARANCE[verdict], label: t(`obd.verdicts.${verdict}.title`) }
}

export function HistoryRow({ scan, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatDateTime } = useFormatters()
  const { result, clear, changeByCode } = scan
  const codes = listCodes(result.codes)

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="strong" style={styles.fill}>
          {formatDateTime(scan.scannedAt)}
        </AppText>
        <Icon name="chevron-right" tone="muted" />
      </View>
      <View style={styles.tags}>
        <StatusTag {...getResultTag(t, result.isComplete, codes.length)} />
        {scan.isAfterClear && <StatusTag icon="radar" label={t('obd.history.rescan')} />}
        {clear && (
          <StatusTag
            label={t(`obd.clear.outcomes.${clear.outcome}.tag`)}
            {...CLEAR_OUTCOME_APPEARANCE[clear.outcome]}
          />
        )}
      </View>
      {groupCodesByChange(codes, changeByCode).map(group => (
        <View key={group.change} style={styles.group}>
          <AppText variant="caption" tone={CHANGE_TONES[group.change]} style={styles.groupLabel}>
            {t(`obd.changes.${group.change}`)}
          </AppText>
          <AppText
            variant="caption"
            tone={group.change === 'gone' ? 'muted' : 'text'}
            numberOfLines={3}
            style={[styles.fill, styles.codes]}
          >
            {group.codes.join(', ')}
          </AppText>
        </View>
      ))}
    </Touchable>
  )
}

const createStyles = ({ colors, space, fontFamilies }) => ({
  row: {
    gap: space(0.25),
    paddingVertical: space(1.5),
    borderTopWidth: 1,
    borderTopColor: colors.rule
  },
  heading: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space(2), marginBottom: space(0.5) },
  group: { flexDirection: 'row', alignItems: 'baseline', gap: space(1) },
  groupLabel: { minWidth: space(9.5) },
  codes: { fontFamily: fontFamilies.display }
})
