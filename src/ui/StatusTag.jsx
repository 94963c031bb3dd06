import { View } from 'react-native'

import { useStyles } from '../styles/useStyles'
import { AppText } from './AppText'
import { Icon } from './Icon'

export function StatusTag({ label, icon, tone = 'muted' }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.tag}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  )
}

const createStyles = ({ space }) => ({
  tag: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: space(0.5) },
  label: { flexShrink: 1, paddingTop: space(0.25) }
})
