import { View } from 'react-native'

import { useStyles } from '../styles/useStyles'
import { Touchable } from './Touchable'

export function Panel({ style, ...props }) {
  const styles = useStyles(createStyles)
  const Container = props.onPress ? Touchable : View
  return <Container style={[styles.panel, style]} {...props} />
}

const createStyles = ({ colors, space, roundness }) => ({
  panel: {
    padding: space(2),
    gap: space(1),
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: roundness
  }
})
