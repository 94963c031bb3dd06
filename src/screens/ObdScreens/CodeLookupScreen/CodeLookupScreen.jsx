import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { parseTypedCode } from '../../../core/obd/definitions'
import { selectVehicleChoice } from '../../../store/obd'
import { TextField } from '../../../ui'
import { ScreenLayout } from '../../components/ScreenLayout'
import { CodeExplanation } from '../components/CodeExplanation'
import { VehicleBar } from '../components/VehicleBar'
import { VehicleDialog } from '../components/VehicleDialog'
import { useExplanations } from '../hooks/useExplanations'

// Further typing can still fix these, so they are shown only once the text is submitted.
const UNFINISHED_TEXT_ERRORS = ['empty', 'tooShort']

export function CodeLookupScreen() {
  const { t } = useTranslation()
  const scanChoice = useSelector(selectVehicleChoice)
  const [lookupChoice, setLookupChoice] = useState(null)
  const [isChoosing, setIsChoosing] = useState(false)
  const [text, setText] = useState('')
  const [submittedText, setSubmittedText] = useState(null)

  const choice = lookupChoice ?? scanChoice
  const { code, error } = parseTypedCode(text)
  const isErrorShown = error && (text === submittedText || !UNFINISHED_TEXT_ERRORS.includes(error))
  const explanations = useExplanations(code ? [code] : [], choice.make)
  const explanation = explanations.find(candidate => candidate.code === code)

  function applyChoice(newChoice) {
    setLookupChoice(newChoice)
    setIsChoosing(false)
  }

  return (
    <ScreenLayout title={t('obd.lookup.title')} body="form">
      <VehicleBar choice={choice} onChange={() => setIsChoosing(true)} />
      <TextField
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        label={t('obd.lookup.field')}
        hint={code ? undefined : t('obd.lookup.hint')}
        error={isErrorShown ? t(`obd.lookup.errors.${error}`) : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => setSubmittedText(text)}
      />
      {explanation && <CodeExplanation explanation={explanation} />}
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
