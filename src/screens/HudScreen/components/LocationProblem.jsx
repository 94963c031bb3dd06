import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { retryLocationAccess, stopTrip } from '../../../store/drive'
import { useStyles } from '../../../styles/useStyles'
import { ActionButton, EmptyState, useDevice } from '../../../ui'

/** Replaces the display while `access` is denied, approximate or off. */
export function LocationProblem({ access }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { system } = useDevice()
  const styles = useStyles(createStyles)
  const openSettings = () =>
    access === 'off' ? system.openLocationSettings() : system.openAppSettings()

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="map-marker-off-outline"
        tone="warning"
        title={t(`hud.access.${access}.title`)}
        message={t(`hud.access.${access}.message`)}
      >
        <View style={styles.actions}>
          <ActionButton
            kind="secondary"
            label={t('hud.access.close')}
            onPress={() => dispatch(stopTrip())}
          />
          <ActionButton
            kind="secondary"
            label={t('common.retry')}
            onPress={() => dispatch(retryLocationAccess())}
          />
          <ActionButton label={t('common.openSettings')} onPress={openSettings} />
        </View>
      </EmptyState>
    </ScrollView>
  )
}

const createStyles = ({ space }) => ({
  content: { flexGrow: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space(1),
    marginTop: space(2)
  }
})
