import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../../styles/useStyles'
import { ListRow, SectionHeading, StatusTag } from '../../../../ui'
import { useFormatters } from '../../../hooks/useFormatters'
import { LOCK_APPEARANCES, STATE_APPEARANCES } from '../../clipAppearance'
import { formatSizeText } from '../../clipFormatting'

export function ClipRow({ clip, isFirstInGroup }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { formatDateTime } = useFormatters()
  const { icon, tone } = STATE_APPEARANCES[clip.state]

  function getSummary() {
    const length =
      clip.state === 'complete'
        ? t('common.quantity', { value: clip.durationS, unit: t('common.units.s') })
        : t(`dashcam.clip.states.${clip.state}.title`)
    if (clip.sizeBytes === 0) return length
    return t('dashcam.clip.summary', { length, size: formatSizeText(clip.sizeBytes) })
  }

  return (
    <>
      {isFirstInGroup && (
        <SectionHeading
          title={t(clip.locked ? 'dashcam.list.locked' : 'dashcam.list.loop')}
          style={styles.heading}
        />
      )}
      <ListRow
        hasRule
        icon={icon}
        iconTone={tone}
        title={formatDateTime(clip.startedAt)}
        subtitle={getSummary()}
        onPress={() => navigation.navigate('ClipDetail', { clipId: clip.id })}
      >
        {clip.locked && (
          <StatusTag
            label={t(`dashcam.clip.lockReasons.${clip.lockReason}`)}
            {...LOCK_APPEARANCES[clip.lockReason]}
          />
        )}
      </ListRow>
    </>
  )
}

const createStyles = ({ space }) => ({ heading: { paddingTop: space(2) } })
