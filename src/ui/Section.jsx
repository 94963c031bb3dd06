import { View } from 'react-native'

import { useStyles } from '../styles/useStyles'
import { AppText } from './AppText'

export function SectionHeading({ title, style }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.heading, style]}>
      <AppText variant="label" tone="muted" role="heading" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.rule} />
    </View>
  )
}

export function Section({ title, children }) {
  const styles = useStyles(createStyles)
  return (
    <View>
      <SectionHeading title={title} style={styles.sectionHeading} />
      {children}
    </View>
  )
}

const createStyles = ({ colors, space }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space(1) },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.rule },
  sectionHeading: { marginVertical: space(1) }
})
