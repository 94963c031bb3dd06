import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { lockClip, unlockClip } from '../../../../store/dashcam'
import { useStyles } from '../../../../styles/useStyles'
import { ActionButton, ListRow, Panel } from '../../../../ui'
import { useAsyncAction } from '../../../hooks/useAsyncAction'
import { LOCK_APPEARANCES } from '../../clipAppearance'

const UNLOCKED_APPEARANCE = { icon: 'lock-open-variant-outline', tone: 'muted' }

export function LockPanel({ clip }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const [toggleLock] = useAsyncAction(() =>
    dispatch(clip.locked ? unlockClip(clip) : lockClip(clip))
  )
  const { icon, tone } = clip.locked ? LOCK_APPEARANCES[clip.lockReason] : UNLOCKED_APPEARANCE

  return (
    <Panel style={styles.panel}>
      <ListRow
        icon={icon}
        iconTone={tone}
        title={t(
          clip.locked ? `dashcam.clip.lockReasons.${clip.lockReason}` : 'dashcam.clip.unlocked'
        )}
        subtitle={t(clip.locked ? 'dashcam.clip.lockedHint' : 'dashcam.clip.unlockedHint')}
        aria-live="polite"
      />
      <ActionButton
        kind="secondary"
        label={t(clip.locked ? 'dashcam.clip.unlock' : 'dashcam.clip.lock')}
        disabled={clip.state === 'missing'}
        onPress={toggleLock}
      />
    </Panel>
  )
}

const createStyles = ({ space }) => ({ panel: { paddingTop: space(1) } })
