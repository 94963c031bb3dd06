import { createContext, useContext, useEffect, useState } from 'react'
import { View } from 'react-native'

const SetDialogCountContext = createContext(() => {})

/** Hides `children` from TalkBack while a dialog is open. Paper does that for VoiceOver only. */
export function DialogBackground({ children }) {
  const [dialogCount, setDialogCount] = useState(0)

  return (
    <SetDialogCountContext value={setDialogCount}>
      <View
        // Otherwise the native view would exist only while hidden, and re-parent the screens.
        collapsable={false}
        importantForAccessibility={dialogCount > 0 ? 'no-hide-descendants' : 'auto'}
        style={styles.background}
      >
        {children}
      </View>
    </SetDialogCountContext>
  )
}

/** Hides the enclosing DialogBackground while the calling dialog is mounted. */
export function useHiddenBackground() {
  const setDialogCount = useContext(SetDialogCountContext)

  useEffect(() => {
    setDialogCount(count => count + 1)
    return () => setDialogCount(count => count - 1)
  }, [setDialogCount])
}

const styles = { background: { flex: 1 } }
