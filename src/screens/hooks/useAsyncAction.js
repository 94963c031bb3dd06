import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { showToast } from '../../store/app'

/**
 * Wraps the async handler of a button as `[run, isRunning]`. A second tap while it runs is ignored,
 * and a rejection shows `failureText`, by default that saving failed.
 */
export function useAsyncAction(action, failureText) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isRunningRef = useRef(false)
  const [isRunning, setIsRunning] = useState(false)

  async function runAction(...args) {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setIsRunning(true)
    try {
      await action(...args)
    } catch {
      dispatch(showToast(failureText ?? t('common.saveFailed')))
    } finally {
      isRunningRef.current = false
      setIsRunning(false)
    }
  }

  return [runAction, isRunning]
}
