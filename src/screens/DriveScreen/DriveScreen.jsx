import { useTranslation } from 'react-i18next'

import { ScreenLayout } from '../components/ScreenLayout'

export function DriveScreen() {
  const { t } = useTranslation()
  return <ScreenLayout title={t('common.appName')} />
}
