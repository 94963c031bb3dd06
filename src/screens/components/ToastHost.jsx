import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'
import { Portal, Snackbar } from 'react-native-paper'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { dismissToast, selectToast } from '../../store/app'
import { useStyles } from '../../styles/useStyles'

const TOAST_DURATION_MS = 5000

export function ToastHost() {
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const toast = useSelector(selectToast)
  const { width, height } = useSafeAreaFrame()

  // The snackbar's live region is announced on Android only.
  useEffect(() => {
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.text)
  }, [toast])

  if (!toast) return null

  // A portal mounted with each toast is drawn above any dialog that is already open.
  return (
    <Portal key={toast.id}>
      <Snackbar
        visible
        duration={TOAST_DURATION_MS}
        onDismiss={() => dispatch(dismissToast())}
        wrapperStyle={width > height ? styles.aboveHudSpeed : styles.aboveFooter}
      >
        {toast.text}
      </Snackbar>
    </Portal>
  )
}

const createStyles = ({ space }) => ({
  aboveFooter: { bottom: space(17) },
  aboveHudSpeed: { top: 0, left: '20%', width: '60%' }
})
