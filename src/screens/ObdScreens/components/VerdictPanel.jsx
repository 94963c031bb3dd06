import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { formatLampState, getVerdict, listIncompleteReasons } from '../../../core/obd/presentation'
import { useStyles } from '../../../styles/useStyles'
import { AppText, Icon, Panel } from '../../../ui'
import { VERDICT_APPEARANCE } from '../appearance'
import { IconLine } from './IconLine'

export function VerdictPanel({ result, findings }) {
  const { t } = useTranslation()
  const { colors, getTint } = useTheme()
  const styles = useStyles(createStyles)
  const verdict = getVerdict(findings, result.isComplete)
  const { tone, icon } = VERDICT_APPEARANCE[verdict]
  const countKey = result.isComplete ? 'obd.scan.codeCount' : 'obd.scan.partialCodeCount'

  return (
    <Panel aria-live="polite" style={{ borderColor: getTint(colors[tone], 0.45) }}>
      <View style={styles.row}>
        <Icon name={icon} size={28} tone={tone} />
        <AppText variant="title" tone={tone} role="heading" style={styles.title}>
          {t(`obd.verdicts.${verdict}.title`)}
        </AppText>
      </View>
      <AppText variant="caption">{t(`obd.verdicts.${verdict}.message`)}</AppText>
      {!result.isComplete && (
        <View>
          {listIncompleteReasons(t, result).map(reason => (
            <IconLine key={reason} icon="alert-outline" variant="caption">
              {reason}
            </IconLine>
          ))}
          <IconLine icon="key-variant" variant="caption">
            {t('obd.incomplete.advice')}
          </IconLine>
        </View>
      )}
      <View style={styles.facts}>
        <View style={styles.row}>
          <Icon
            name={result.isLampOn ? 'engine' : 'engine-outline'}
            size={20}
            tone={result.isLampOn ? 'warning' : 'muted'}
          />
          <AppText variant="caption" tone="muted" style={styles.lampText}>
            {formatLampState(t, result.isLampOn)}
          </AppText>
        </View>
        {findings.length > 0 && (
          <AppText variant="caption" tone="muted">
            {t(countKey, { count: findings.length })}
          </AppText>
        )}
      </View>
    </Panel>
  )
}

const createStyles = ({ colors, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space(1) },
  title: { flex: 1, paddingTop: space(0.5) },
  lampText: { flexShrink: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space(2),
    paddingTop: space(1),
    borderTopWidth: 1,
    borderTopColor: colors.rule
  }
})
