import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

/**
 * Intercepts every way of leaving the screen while `isDirty`. Returns the props of the AppDialog
 * that asks the user, and `closeScreen`, which leaves without asking.
 */
export function useDiscardGuard(isDirty) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isClosingRef = useRef(false)
  const [blockedAction, setBlockedAction] = useState(null)

  usePreventRemove(isDirty, ({ data }) => {
    if (isClosingRef.current) {
      navigation.dispatch(data.action)
    } else {
      Keyboard.dismiss()
      setBlockedAction(data.action)
    }
  })

  function closeScreen() {
    isClosingRef.current = true
    if (navigation.isFocused()) navigation.goBack()
  }

  function discardChanges() {
    if (navigation.isFocused()) navigation.dispatch(blockedAction)
  }

  return {
    closeScreen,
    discardDialogProps: {
      isVisible: blockedAction !== null,
      title: t('garage.discard.title'),
      message: t('garage.discard.message'),
      cancelLabel: t('garage.discard.cancel'),
      confirmLabel: t('garage.discard.confirm'),
      isDestructive: true,
      onConfirm: discardChanges,
      onCancel: () => setBlockedAction(null)
    }
  }
}
