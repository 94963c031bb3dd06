import { ScrollView } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { useStyles } from '../../styles/useStyles'
import { AppText, EmptyState } from '../../ui'

/** Replaces the whole interface. `detail` is the technical message, for a bug report. */
export function FailureScreen({ detail, children, ...emptyStateProps }) {
  const styles = useStyles(createStyles)
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="alert-circle-outline" tone="warning" {...emptyStateProps}>
          {children}
        </EmptyState>
        <AppText selectable variant="caption" tone="muted" style={styles.detail}>
          {detail}
        </AppText>
      </ScrollView>
    </SafeAreaView>
  )
}

const createStyles = ({ space }) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: space(2) },
  detail: { textAlign: 'center' }
})
