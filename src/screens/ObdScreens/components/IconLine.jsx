import { View } from 'react-native'

import { useStyles } from '../../../styles/useStyles'
import { AppText, Icon } from '../../../ui'

/** An item of a short list, marked with `icon`. */
export function IconLine({ icon = 'circle-small', children, ...textProps }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} tone="muted" />
      <AppText style={styles.text} {...textProps}>
        {children}
      </AppText>
    </View>
  )
}

const createStyles = ({ space }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space(1),
    paddingVertical: space(0.25)
  },
  text: { flex: 1 }
})
