import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'

import { formatModuleNames, listFreezeFrameKeys } from '../../../core/obd/presentation'
import { ListRow, Notice } from '../../../ui'
import { ScreenLayout } from '../../components/ScreenLayout'
import { Gauge, GaugeGrid } from '../components/Gauge'

export function FreezeFrameScreen({ route }) {
  const { t } = useTranslation()
  const { frames, isPartial } = route.params
  return (
    <ScreenLayout title={t('obd.freezeFrame.title')}>
      {isPartial && <Notice tone="warning" message={t('obd.freezeFrame.partial')} />}
      {frames.map((frame, index) => {
        const keys = listFreezeFrameKeys(frame)
        return (
          <Fragment key={index}>
            <ListRow
              icon="camera-timer"
              title={t('obd.freezeFrame.subtitle', { code: frame.code })}
              subtitle={formatModuleNames(t, [frame.moduleId])}
            />
            {keys.length === 0 && <Notice message={t('obd.freezeFrame.noValues')} />}
            <GaugeGrid>
              {keys.map(key => (
                <Gauge key={key} gaugeKey={key} value={frame.values[key]} />
              ))}
            </GaugeGrid>
          </Fragment>
        )
      })}
    </ScreenLayout>
  )
}
