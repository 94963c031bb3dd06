import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { updateSettings } from '../../../../store/settings'
import { AppDialog } from '../../../../ui'

export function MapConsentDialog() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  // Trip Detail stays mounted under the HUD, where regaining the network must not raise a dialog.
  const isFocused = useIsFocused()
  return (
    <AppDialog
      isVisible={isFocused}
      title={t('trips.mapConsent.title')}
      message={t('trips.mapConsent.message')}
      cancelLabel={t('trips.mapConsent.decline')}
      confirmLabel={t('trips.mapConsent.accept')}
      onCancel={() => dispatch(updateSettings({ mapConsent: 'declined' }))}
      onConfirm={() => dispatch(updateSettings({ mapConsent: 'granted' }))}
    />
  )
}
