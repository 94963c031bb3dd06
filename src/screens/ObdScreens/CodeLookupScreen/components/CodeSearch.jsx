import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { parseTypedCode } from '../../../../core/obd/definitions'
import { TextField } from '../../../../ui'
import { CodeExplanation } from '../../components/CodeExplanation'
import { useExplanations } from '../../hooks/useExplanations'

// Further typing can still fix these, so they are shown only once the text is submitted.
const UNFINISHED_TEXT_ERRORS = ['empty', 'tooShort']

function SearchResult({ code, make }) {
  const [explanation] = useExplanations([code], make)
  return explanation?.code === code && <CodeExplanation explanation={explanation} />
}

/** Explains a code for `make` as soon as it has been typed. */
export function CodeSearch({ make }) {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  const [submittedText, setSubmittedText] = useState(null)
  const { code, error } = parseTypedCode(text)
  const isErrorShown = error && (text === submittedText || !UNFINISHED_TEXT_ERRORS.includes(error))

  return (
    <>
      <TextField
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        label={t('obd.lookup.field')}
        hint={t('obd.lookup.hint')}
        error={isErrorShown ? t(`obd.lookup.errors.${error}`) : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => setSubmittedText(text)}
      />
      {code && <SearchResult code={code} make={make} />}
    </>
  )
}
