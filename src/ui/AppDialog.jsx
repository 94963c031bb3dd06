import { NavigationContext, useIsFocused } from '@react-navigation/native'
import { useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Modal, Portal, useTheme } from 'react-native-paper'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles/useStyles'
import { ActionButton } from './ActionButton'
import { AppText } from './AppText'
import { useHiddenBackground } from './DialogBackground'
import { useSingleTap } from './useSingleTap'

/** Shows Cancel, and a second button if `confirmLabel` is given. The content scrolls. */
export function AppDialog({ isVisible, ...dialogProps }) {
  const isInsideScreen = useContext(NavigationContext) !== undefined
  if (!isVisible) return null
  return isInsideScreen ? <ScreenDialog {...dialogProps} /> : <Dialog {...dialogProps} />
}

// A portal is drawn above every screen, so a hidden screen's dialog would cover the HUD.
function ScreenDialog(dialogProps) {
  return useIsFocused() && <Dialog {...dialogProps} />
}

// In dp, because on iOS Paper splits the surface's style over two views, which breaks percentages.
function useDialogSize(keyboardHeight) {
  const { space } = useTheme()
  const frame = useSafeAreaFrame()
  const insets = useSafeAreaInsets()
  return {
    width: Math.min(frame.width - 2 * space(2), space(55)),
    maxHeight: frame.height - insets.top - insets.bottom - keyboardHeight - 2 * space(2)
  }
}

function Dialog({
  title,
  message,
  children,
  cancelLabel,
  confirmLabel,
  isDestructive,
  isConfirmDisabled,
  isBusy,
  onConfirm,
  onCancel
}) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const keyboardHeight = useKeyboardState(state => state.height)
  const size = useDialogSize(keyboardHeight)
  const handleDismiss = useSingleTap(onCancel)
  useHiddenBackground()

  return (
    <Portal>
      <Modal
        visible
        onDismiss={handleDismiss}
        overlayAccessibilityLabel={t('common.closeDialog')}
        style={{ paddingBottom: keyboardHeight }}
        contentContainerStyle={styles.surface}
      >
        <View role="dialog" aria-label={title} style={[styles.dialog, size]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {Boolean(message) && <AppText>{message}</AppText>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <ActionButton
              kind="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
              style={styles.action}
            />
            {confirmLabel && (
              <ActionButton
                kind={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                disabled={isConfirmDisabled}
                isBusy={isBusy}
                onPress={onConfirm}
                style={styles.action}
              />
            )}
          </View>
        </View>
      </Modal>
    </Portal>
  )
}

const createStyles = ({ colors, space, roundness }) => ({
  surface: { alignSelf: 'center' },
  dialog: {
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: roundness
  },
  content: { padding: space(2), gap: space(1.5) },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space(1),
    padding: space(2),
    borderTopWidth: 1,
    borderTopColor: colors.rule
  },
  action: { flexGrow: 1 }
})
