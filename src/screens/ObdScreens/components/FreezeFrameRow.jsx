import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { listCodes } from '../../../core/obd/history'
import { formatMissingPart } from '../../../core/obd/presentation'
import { ListRow } from '../../../ui'

/** Opens `frames`, which are some or all of the freeze frames of `result`. */
export function FreezeFrameRow({ result, frames }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const rowProps = { hasRule: true, icon: 'camera-timer', title: t('obd.freezeFrame.title') }
  if (frames.length === 0) {
    return <ListRow {...rowProps} subtitle={formatMissingPart(t, result, 'freezeFrame')} />
  }

  const isPartial = result.unreadParts.includes('freezeFrame')
  return (
    <ListRow
      {...rowProps}
      subtitle={t('obd.freezeFrame.subtitle', { code: listCodes(frames).join(', ') })}
      onPress={() => navigation.navigate('FreezeFrame', { frames, isPartial })}
    />
  )
}
