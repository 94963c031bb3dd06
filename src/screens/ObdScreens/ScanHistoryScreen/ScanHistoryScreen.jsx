import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { loadScanHistory, selectVehicleChoice } from '../../../store/obd'
import { useStyles } from '../../../styles/useStyles'
import { EmptyState, ErrorState, LoadingState } from '../../../ui'
import { ScreenLayout } from '../../components/ScreenLayout'
import { ScreenList } from '../../components/ScreenList'
import { useStoredScans } from '../hooks/useStoredScans'
import { HistoryChooser } from './components/HistoryChooser'
import { HistoryRow } from './components/HistoryRow'

export function ScanHistoryScreen({ navigation, route }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { vehicleId } = useSelector(selectVehicleChoice)
  const { data, status, reload } = useStoredScans(
    loadScanHistory,
    route.params?.historyId ?? vehicleId
  )

  function renderBody() {
    if (status === 'failed') return <ErrorState onRetry={reload} />
    if (!data) return <LoadingState />
    if (!data.history) {
      return (
        <EmptyState
          icon="history"
          title={t('obd.history.empty.title')}
          message={t('obd.history.empty.message')}
        />
      )
    }
    return (
      <ScreenList
        data={data.scans}
        renderItem={({ item }) => (
          <HistoryRow
            scan={item}
            onPress={() => navigation.navigate('SavedScan', { scanId: item.id })}
          />
        )}
        ListHeaderComponent={
          <HistoryChooser
            history={data.history}
            histories={data.histories}
            onChoose={historyId => navigation.setParams({ historyId })}
          />
        }
        ListHeaderComponentStyle={styles.header}
      />
    )
  }

  return (
    <ScreenLayout title={t('obd.history.title')} body="fixed">
      {renderBody()}
    </ScreenLayout>
  )
}

const createStyles = ({ space }) => ({
  header: { gap: space(1), paddingVertical: space(1) }
})
