import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import {
  selectGaugeKeys,
  selectGaugeValue,
  selectIsConnected,
  selectIsGaugeStale,
  setLiveDataVisible
} from '../../../store/obd'
import { ActionButton, EmptyState, IconAction } from '../../../ui'
import { ScreenLayout } from '../../components/ScreenLayout'
import { Gauge, GaugeGrid } from '../components/Gauge'
import { LinkBanner } from '../components/LinkBanner'

const DIAL_COUNT = 2

// Each gauge selects its own value, so that a reading draws no other gauge again.
function LiveGauge({ gaugeKey, isDial }) {
  const value = useSelector(state => selectGaugeValue(state, gaugeKey))
  const isStale = useSelector(state => selectIsGaugeStale(state, gaugeKey))
  return <Gauge gaugeKey={gaugeKey} value={value} isStale={isStale} isDial={isDial} />
}

export function LiveDataScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const gaugeKeys = useSelector(selectGaugeKeys)
  const isConnected = useSelector(selectIsConnected)

  useFocusEffect(
    useCallback(() => {
      dispatch(setLiveDataVisible(true))
      return () => dispatch(setLiveDataVisible(false))
    }, [dispatch])
  )

  return (
    <ScreenLayout
      title={t('obd.live.title')}
      actions={
        gaugeKeys.length > 1 && (
          <IconAction
            icon="swap-vertical"
            label={t('obd.live.reorder')}
            onPress={() => navigation.navigate('GaugeOrder')}
          />
        )
      }
      footer={
        <>
          <LinkBanner />
          <ActionButton
            kind={isConnected ? 'primary' : 'secondary'}
            icon="engine-outline"
            label={t('obd.scan.open')}
            onPress={() => navigation.navigate('FaultCodes')}
          />
        </>
      }
    >
      {gaugeKeys.length === 0 ? (
        <EmptyState
          icon="gauge-empty"
          title={t('obd.live.empty.title')}
          message={t('obd.live.empty.message')}
        />
      ) : (
        <GaugeGrid>
          {gaugeKeys.map((key, index) => (
            <LiveGauge key={key} gaugeKey={key} isDial={index < DIAL_COUNT} />
          ))}
        </GaugeGrid>
      )}
    </ScreenLayout>
  )
}
