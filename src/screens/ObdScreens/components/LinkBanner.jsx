import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import {
  connectToAdapter,
  disconnectAdapter,
  selectConnectStep,
  selectLastAdapter,
  selectLinkErrorCode,
  selectLinkStatus
} from '../../../store/obd'
import { useStyles } from '../../../styles/useStyles'
import { ActionButton, ListRow } from '../../../ui'

/** Says why there is no link and offers Retry. Shows nothing while connected. */
export function LinkBanner() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const status = useSelector(selectLinkStatus)
  const errorCode = useSelector(selectLinkErrorCode)
  const connectStep = useSelector(selectConnectStep)
  const adapter = useSelector(selectLastAdapter)
  if (status === 'connected') return null

  if (status === 'connecting') {
    return (
      <ListRow
        aria-live="polite"
        icon="bluetooth-connect"
        iconTone="accent"
        title={t(`obd.connect.steps.${connectStep}`)}
        style={styles.banner}
        trailing={
          <ActionButton
            kind="secondary"
            label={t('common.cancel')}
            onPress={() => dispatch(disconnectAdapter())}
          />
        }
      />
    )
  }
  return (
    <ListRow
      aria-live="assertive"
      icon="bluetooth-off"
      iconTone="warning"
      title={errorCode ? t(`obd.errors.${errorCode}.title`) : t('obd.connect.notConnected')}
      subtitle={errorCode && t(`obd.errors.${errorCode}.hint`)}
      style={[styles.banner, styles.warning]}
      trailing={
        <ActionButton
          label={t('common.retry')}
          onPress={() => dispatch(connectToAdapter(adapter))}
        />
      }
    />
  )
}

const createStyles = ({ colors, space, roundness, getTint }) => ({
  banner: {
    minHeight: space(8.25),
    paddingHorizontal: space(1.5),
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: roundness
  },
  warning: {
    backgroundColor: getTint(colors.warning, 0.09),
    borderColor: getTint(colors.warning, 0.4)
  }
})
