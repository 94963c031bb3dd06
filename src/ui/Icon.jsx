import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'
import { useTheme } from 'react-native-paper'

/** Decorative: the text or control beside it carries the accessible name. */
export function Icon({ name, size = 24, tone = 'text', color }) {
  const { colors } = useTheme()
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} />
}
