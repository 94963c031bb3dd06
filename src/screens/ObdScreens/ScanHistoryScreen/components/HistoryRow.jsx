import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { listCodes, listGoneCodes } from '../../../../core/obd/history'
import { useStyles } from '../../../../styles/useStyles'
import { ListRow, StatusTag } from '../../../../ui'
import { useFormatters } from '../../../hooks/useFormatters'
import { CLEAR_OUTCOME_APPEARANCE, VERDICT_APPEARANCE } from '../../appearance'
import { CodeChips } from '../../components/CodeChips'

const MAX_CHIP_COUNT = 10

function summariseScan(t, isComplete, codeCount) {
  if (isComplete && codeCount > 0) {
    return {
      tone: 'warning',
      icon: 'engine-outline',
      text: t('obd.scan.codeCount', { count: codeCount })
    }
  }
  const verdict = isComplete ? 'noCodes' : 'incomplete'
  return { ...VERDICT_APPEARANCE[verdict], text: t(`obd.verdicts.${verdict}.title`) }
}

export function HistoryRow({ scan, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatDateTime } = useFormatters()
  const { result, clear, changeByCode } = scan
  const codes = listCodes(result.codes)
  const chipCodes = [...codes, ...listGoneCodes(changeByCode)]
  const { tone, icon, text } = summariseScan(t, result.isComplete, codes.length)

  return (
    <ListRow
      hasRule
      icon={icon}
      iconTone={tone}
      title={formatDateTime(scan.scannedAt)}
      subtitle={scan.isAfterClear ? `${text} · ${t('obd.history.rescan')}` : text}
      onPress={onPress}
    >
      {(chipCodes.length > 0 || clear) && (
        <View style={styles.details}>
          <CodeChips codes={chipCodes} changeByCode={changeByCode} maxCount={MAX_CHIP_COUNT} />
          {clear && (
            <StatusTag
              label={t(`obd.clear.outcomes.${clear.outcome}.tag`)}
              {...CLEAR_OUTCOME_APPEARANCE[clear.outcome]}
            />
          )}
        </View>
      )}
    </ListRow>
  )
}

const createStyles = ({ space }) => ({ details: { gap: space(1), marginTop: space(1) } })
