import { View } from 'react-native'

import { useStyles } from '../styles/useStyles'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/** `children` go under the subtitle. A tappable row with no `trailing` shows a chevron. */
export function ListRow({
  title,
  subtitle,
  icon,
  iconTone = 'muted',
  trailing,
  hasRule,
  children,
  style,
  ...props
}) {
  const styles = useStyles(createStyles)
  const Container = props.onPress ? Touchable : View
  return (
    <Container style={[styles.row, hasRule && styles.rule, style]} {...props}>
      {icon && <Icon name={icon} tone={iconTone} />}
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing ?? (props.onPress && <Icon name="chevron-right" tone="muted" />)}
    </Container>
  )
}

const createStyles = ({ colors, space }) => ({
  row: {
    minHeight: space(7),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(1.5),
    paddingVertical: space(1)
  },
  rule: { paddingVertical: space(1.5), borderBottomWidth: 1, borderBottomColor: colors.rule },
  text: { flex: 1 }
})
