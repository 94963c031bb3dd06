import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectDrive, startTrip } from '../../store/drive'
import { useStyles } from '../../styles/useStyles'
import { ActionButton, EmptyState, Notice } from '../../ui'
import { ScreenLayout } from '../components/ScreenLayout'
import { GarageSummary } from '../GarageScreens/components/GarageSummary'
import { useTripList } from '../hooks/useTripList'
import { LastTripCard } from './components/LastTripCard'

export function DriveScreen() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const [lastTrip] = useTripList().items
  const hasWriteError = useSelector(state => selectDrive(state).hasWriteError)

  const startButton = (
    <ActionButton
      icon="speedometer"
      label={t('drive.startHud')}
      onPress={() => dispatch(startTrip())}
      style={styles.startButton}
    />
  )

  return (
    <ScreenLayout title={t('common.appName')} footer={startButton}>
      {hasWriteError && (
        <Notice
          tone="warning"
          title={t('drive.writeFailed.title')}
          message={t('drive.writeFailed.message')}
        />
      )}
      <GarageSummary />
      {lastTrip ? (
        <LastTripCard trip={lastTrip} />
      ) : (
        <EmptyState
          icon="car-windshield-outline"
          title={t('drive.firstDrive.title')}
          message={t('drive.firstDrive.message')}
        />
      )}
    </ScreenLayout>
  )
}

const createStyles = ({ space }) => ({ startButton: { minHeight: space(8) } })
