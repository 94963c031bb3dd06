import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { resolveChoice, UNIDENTIFIED_HISTORY_ID } from '../../../../core/obd/history'
import { formatVehicleName } from '../../../../core/obd/presentation'
import { selectVehicles } from '../../../../store/garage'
import { AppDialog, Notice } from '../../../../ui'
import { ChoiceRow } from '../../components/ChoiceRow'
import { VehicleBar } from '../../components/VehicleBar'

function describeHistory(t, history, vehicles) {
  const countText = t('obd.history.scanCount', { count: history.scanCount })
  if (history.historyId === UNIDENTIFIED_HISTORY_ID) {
    return { title: t('obd.history.unidentified'), subtitle: countText }
  }
  const choice = resolveChoice(history, vehicles)
  return {
    title: formatVehicleName(t, choice),
    subtitle: [countText, choice.vin].filter(Boolean).join(' · ')
  }
}

/** Names `history`, and calls `onChoose` with the id of another of `histories`. */
export function HistoryChooser({ history, histories, onChoose }) {
  const { t } = useTranslation()
  const vehicles = useSelector(selectVehicles)
  const [isChoosing, setIsChoosing] = useState(false)

  function chooseHistory(historyId) {
    setIsChoosing(false)
    onChoose(historyId)
  }

  return (
    <>
      <VehicleBar
        {...describeHistory(t, history, vehicles)}
        onChange={histories.length > 1 ? () => setIsChoosing(true) : null}
      />
      {history.historyId === UNIDENTIFIED_HISTORY_ID && (
        <Notice message={t('obd.history.notCompared')} />
      )}
      <AppDialog
        isVisible={isChoosing}
        title={t('obd.history.choose')}
        onCancel={() => setIsChoosing(false)}
      >
        <View>
          {histories.map(option => (
            <ChoiceRow
              key={option.historyId}
              {...describeHistory(t, option, vehicles)}
              isSelected={option.historyId === history.historyId}
              onPress={() => chooseHistory(option.historyId)}
            />
          ))}
        </View>
      </AppDialog>
    </>
  )
}
