import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import {
  BYTES_PER_MB,
  estimateDurationS,
  getSteppedLoopBudget
} from '../../../core/dashcam/storageLimits'
import { LOOP_BUDGET_MB_RANGE } from '../../../core/settings/settingsSchema'
import { changeLoopBudget, loadExcessBytes } from '../../../store/dashcam'
import { selectSettings, updateSettings } from '../../../store/settings'
import { AppDialog, StepperRow, useDevice } from '../../../ui'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useFormatters } from '../../hooks/useFormatters'
import { formatSizeText } from '../clipFormatting'

export function LoopSizeRow() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { camera } = useDevice()
  const { formatDuration } = useFormatters()
  const { loopBudgetMB } = useSelector(selectSettings)
  const [pendingChange, setPendingChange] = useState(null)
  const loopBudgetBytes = loopBudgetMB * BYTES_PER_MB

  const [stepBudget] = useAsyncAction(async direction => {
    const budgetMB = getSteppedLoopBudget(loopBudgetMB, direction)
    const excessBytes = direction < 0 ? await dispatch(loadExcessBytes(budgetMB)) : 0
    if (excessBytes > 0) setPendingChange({ budgetMB, excessBytes })
    else dispatch(updateSettings({ loopBudgetMB: budgetMB }))
  })

  function confirmChange() {
    setPendingChange(null)
    dispatch(changeLoopBudget(pendingChange.budgetMB))
  }

  return (
    <>
      <StepperRow
        title={t('dashcam.settings.loopSize')}
        subtitle={t('dashcam.settings.loopSizeHint', {
          duration: formatDuration(estimateDurationS(loopBudgetBytes, camera.bitsPerSecond))
        })}
        value={loopBudgetMB}
        valueText={formatSizeText(loopBudgetBytes)}
        range={LOOP_BUDGET_MB_RANGE}
        onStep={stepBudget}
      />
      {pendingChange && (
        <AppDialog
          isVisible
          isDestructive
          title={t('dashcam.settings.shrink.title', {
            size: formatSizeText(pendingChange.budgetMB * BYTES_PER_MB)
          })}
          message={t('dashcam.settings.shrink.message', {
            size: formatSizeText(pendingChange.excessBytes)
          })}
          confirmLabel={t('dashcam.settings.shrink.confirm')}
          onConfirm={confirmChange}
          onCancel={() => setPendingChange(null)}
        />
      )}
    </>
  )
}
