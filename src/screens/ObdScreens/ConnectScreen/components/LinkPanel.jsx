import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import {
  selectAdapter,
  selectConnectStep,
  selectHasFoundAdapter,
  selectLinkErrorCode,
  selectLinkStatus,
  selectProtocol
} from '../../../../store/obd'
import { ActionButton, AppText, Panel, useDevice } from '../../../../ui'
import { LinkDiagram } from './LinkDiagram'

const FAILED_NODE_BY_ERROR_CODE = {
  adapterNotFound: 'adapter',
  connectionLost: 'adapter',
  noEcuResponse: 'car'
}

function useLinkDescription(errorCode) {
  const { t } = useTranslation()
  const status = useSelector(selectLinkStatus)
  const adapter = useSelector(selectAdapter)
  const connectStep = useSelector(selectConnectStep)
  const protocol = useSelector(selectProtocol)
  const hasFoundAdapter = useSelector(selectHasFoundAdapter)

  if (errorCode) {
    return {
      currentNode: FAILED_NODE_BY_ERROR_CODE[errorCode] ?? 'phone',
      nodeStatus: 'failed',
      title: t(`obd.errors.${errorCode}.title`),
      message: t(`obd.errors.${errorCode}.message`)
    }
  }
  if (status === 'connected') {
    return {
      currentNode: 'car',
      nodeStatus: 'ready',
      title: t('obd.connect.connected', { name: adapter.name ?? t('obd.connect.unnamed') }),
      message: t(`obd.protocols.${protocol}`)
    }
  }
  if (status === 'connecting') {
    return {
      currentNode: connectStep === 'searching' ? 'car' : 'adapter',
      nodeStatus: 'busy',
      title: t(`obd.connect.steps.${connectStep}`),
      message: t('obd.connect.stepHint')
    }
  }
  const isSearching = status === 'searching'
  const diagram = isSearching
    ? { currentNode: 'adapter', nodeStatus: 'busy' }
    : { currentNode: 'phone', nodeStatus: 'ready' }
  if (hasFoundAdapter) return { ...diagram, title: t('obd.connect.choose') }
  if (isSearching) return { ...diagram, title: t('obd.connect.searching') }
  return {
    ...diagram,
    title: t('obd.connect.intro.title'),
    message: t('obd.connect.intro.message')
  }
}

export function LinkPanel() {
  const { t } = useTranslation()
  const { system } = useDevice()
  const errorCode = useSelector(selectLinkErrorCode)
  const { title, message, ...diagramProps } = useLinkDescription(errorCode)
  const openSettings = {
    permissionDenied: () => system.openAppSettings(),
    locationOff: () => system.openLocationSettings()
  }[errorCode]

  return (
    <Panel aria-live="polite">
      <LinkDiagram {...diagramProps} />
      <AppText variant="heading" tone={errorCode ? 'warning' : 'text'}>
        {title}
      </AppText>
      {message && (
        <AppText variant="caption" tone={errorCode ? 'text' : 'muted'}>
          {message}
        </AppText>
      )}
      {openSettings && (
        <ActionButton kind="secondary" label={t('common.openSettings')} onPress={openSettings} />
      )}
    </Panel>
  )
}
