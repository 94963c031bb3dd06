import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'

import { FailureScreen } from './FailureScreen'

function CrashScreen({ error, resetErrorBoundary }) {
  const { t } = useTranslation()
  return (
    <FailureScreen
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      detail={error.message}
      actionLabel={t('common.crash.action')}
      onAction={resetErrorBoundary}
    />
  )
}

export function CrashBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
}
