import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { launchApp, selectAppError, selectAppStatus } from '../../store/app'
import { LoadingState } from '../../ui'
import { DeleteAllDataButton } from '../components/DeleteAllDataButton'
import { FailureScreen } from '../components/FailureScreen'
import { RootNavigator } from './RootNavigator'

/** Shows the screens once the stored data is open, or why it could not be opened. */
export function LaunchGate() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const status = useSelector(selectAppStatus)
  const error = useSelector(selectAppError)

  // Launching takes a moment only, so it continues the dark launch screen with no spinner.
  if (status === 'launching') return null
  if (status === 'erasing') return <LoadingState message={t('common.erasing')} />
  if (status === 'ready') return <RootNavigator />

  const translateError = part =>
    t([`common.launchFailed.${error.code}.${part}`, `common.launchFailed.unknown.${part}`])
  return (
    <FailureScreen
      title={translateError('title')}
      message={translateError('message')}
      detail={error.message}
      actionLabel={t('common.retry')}
      onAction={() => dispatch(launchApp())}
    >
      {error.code !== 'ERASE_FAILED' && <DeleteAllDataButton />}
    </FailureScreen>
  )
}
