import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { listCodes, listGoneCodes } from '../../../core/obd/history'
import { groupFindings, listFindings } from '../../../core/obd/presentation'
import { loadCodeChanges } from '../../../store/obd'
import { useStyles } from '../../../styles/useStyles'
import { AppText, Section, SectionHeading } from '../../../ui'
import { ScreenList } from '../../components/ScreenList'
import { useExplanations } from '../hooks/useExplanations'
import { useStoredScans } from '../hooks/useStoredScans'
import { FindingRow } from './FindingRow'
import { ScanDetails } from './ScanDetails'
import { ScanLimits } from './ScanLimits'
import { VerdictPanel } from './VerdictPanel'

const getItemKey = item => item.code ?? item.status
const getItemType = item => (item.code ? 'finding' : 'heading')

/**
 * Shows the ScanRecord `scan` under `children`, described for `make`. While a scan or a clear runs,
 * `scan` is null and only the codes of `partialResult` are listed.
 */
export function ScanView({ scan, partialResult, make, listRef, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const result = scan?.result ?? partialResult
  const entries = result?.codes ?? []
  const findings = listFindings(entries, useExplanations(listCodes(entries), make))
  const changeByCode = useStoredScans(loadCodeChanges, scan).data ?? {}
  const goneCodes = listGoneCodes(changeByCode)
  const items = groupFindings(findings).flatMap(group => [
    { status: group.status },
    ...group.findings
  ])

  const renderItem = ({ item }) =>
    item.code ? (
      <FindingRow
        finding={item}
        change={changeByCode[item.code]}
        onPress={() => navigation.navigate('CodeDetail', { finding: item, result })}
      />
    ) : (
      <View style={styles.heading}>
        <SectionHeading title={t(`obd.statuses.${item.status}.list`)} />
        {item.status !== 'stored' && (
          <AppText variant="caption" tone="muted">
            {t(`obd.statuses.${item.status}.message`)}
          </AppText>
        )}
      </View>
    )

  const header = (
    <>
      {children}
      {scan && findings.every(finding => finding.explanation) && (
        <VerdictPanel result={result} findings={findings} />
      )}
    </>
  )

  const footer = scan && (
    <View style={styles.footer}>
      {findings.length === 0 && <ScanLimits result={result} />}
      {goneCodes.length > 0 && (
        <Section title={t('obd.changes.goneTitle')}>
          <AppText variant="figure" tone="muted">
            {goneCodes.join(', ')}
          </AppText>
        </Section>
      )}
      <ScanDetails scan={scan} />
      {findings.length > 0 && <ScanLimits result={result} />}
    </View>
  )

  return (
    <ScreenList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
    />
  )
}

const createStyles = ({ space }) => ({
  header: { gap: space(1), paddingTop: space(1) },
  heading: { gap: space(0.5), paddingTop: space(2.5) },
  footer: { gap: space(1.5), paddingTop: space(1.5) }
})
