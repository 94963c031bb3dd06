import { useTranslation } from 'react-i18next'

import { useDevice } from './DeviceContext'
import { Notice } from './Notice'

export function PermissionNotice(noticeProps) {
  const { t } = useTranslation()
  const { system } = useDevice()
  return (
    <Notice
      tone="warning"
      actionLabel={t('common.openSettings')}
      onAction={() => system.openAppSettings()}
      {...noticeProps}
    />
  )
}
