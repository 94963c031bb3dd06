import { useTranslation } from 'react-i18next'

import { listClearAnswers } from '../../../core/obd/presentation'
import { AppText, Notice } from '../../../ui'
import { CLEAR_OUTCOME_APPEARANCE } from '../appearance'

/** Reports a clear that was sent, followed by the sentence `note` if there is one. */
export function ClearOutcomeNotice({ clear: { outcome, modules }, note }) {
  const { t } = useTranslation()
  const answers = outcome === 'cleared' ? [] : listClearAnswers(t, modules)
  return (
    <Notice
      {...CLEAR_OUTCOME_APPEARANCE[outcome]}
      title={t(`obd.clear.outcomes.${outcome}.title`)}
      message={t(`obd.clear.outcomes.${outcome}.message`)}
    >
      {answers.length > 0 && (
        <AppText variant="caption" tone="muted">
          {answers.join('\n')}
        </AppText>
      )}
      {note && <AppText variant="caption">{note}</AppText>}
    </Notice>
  )
}
