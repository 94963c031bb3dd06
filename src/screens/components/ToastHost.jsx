import { Portal, Snackbar } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'

import { dismissToast, selectToast } from '../../store/app'
import { useStyles } from '../../styles/useStyles'

const TOAST_DURATION_MS = 5000

export function ToastHost() {
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const toast = useSelector(selectToast)
  if (!toast) return null

  // A portal mounted with each toast is drawn above any dialog that is already open.
  return (
    <Portal key={toast.id}>
      <Snackbar
        visible
        duration={TOAST_DURATION_MS}
        onDismiss={() => dispatch(dismissToast())}
        wrapperStyle={styles.aboveFooter}
      >
        {toast.text}
      </Snackbar>
    </Portal>
  )
}

const createStyles = ({ space }) => ({ aboveFooter: { bottom: space(16) } })
