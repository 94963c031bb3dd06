import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectVehicleChoice } from '../../../store/obd'
import { ScreenLayout } from '../../components/ScreenLayout'
import { VehicleBar } from '../components/VehicleBar'
import { VehicleDialog } from '../components/VehicleDialog'
import { CodeSearch } from './components/CodeSearch'

export function CodeLookupScreen() {
  const { t } = useTranslation()
  const scanChoice = useSelector(selectVehicleChoice)
  const [lookupChoice, setLookupChoice] = useState(null)
  const [isChoosing, setIsChoosing] = useState(false)
  const choice = lookupChoice ?? scanChoice

  function applyChoice(newChoice) {
    setLookupChoice(newChoice)
    setIsChoosing(false)
  }

  return (
    <ScreenLayout title={t('obd.lookup.title')} body="form">
      <VehicleBar choice={choice} onChange={() => setIsChoosing(true)} />
      <CodeSearch make={choice.make} />
      {isChoosing && (
        <VehicleDialog
          choice={choice}
          onChoose={applyChoice}
          onCancel={() => setIsChoosing(false)}
        />
      )}
    </ScreenLayout>
  )
}
