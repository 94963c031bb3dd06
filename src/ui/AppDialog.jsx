import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Modal, Portal } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'
import { ActionButton } from './ActionButton'
import { AppText } from './AppText'

/** Shows Cancel, and a second button if `confirmLabel` is given. The content scrolls. */
export function AppDialog({
  isVisible,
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
  if (!isVisible) return null

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('common.closeDialog')}
        style={{ paddingBottom: keyboardHeight }}
        contentContainerStyle={styles.surface}
      >
        <View role="dialog" aria-label={title} style={styles.dialog}>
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
  surface: { width: '90%', maxWidth: space(55), maxHeight: '92%', alignSelf: 'center' },
  dialog: {
    flexShrink: 1,
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: roundness
  },
  content: { padding: space(2.5), gap: space(1.5) },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space(1),
    padding: space(2.5),
    paddingTop: 0
  },
  action: { flexGrow: 1 }
})
