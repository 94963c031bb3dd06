import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { updateSettings } from '../../../../store/settings'
import { AppDialog } from '../../../../ui'

export function MapConsentDialog() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  return (
    <AppDialog
      isVisible
      title={t('trips.mapConsent.title')}
      message={t('trips.mapConsent.message')}
      cancelLabel={t('trips.mapConsent.decline')}
      confirmLabel={t('trips.mapConsent.accept')}
      onCancel={() => dispatch(updateSettings({ mapConsent: 'declined' }))}
      onConfirm={() => dispatch(updateSettings({ mapConsent: 'granted' }))}
    />
  )
}
