import { useStyles } from '../styles/useStyles'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

export function IconAction({ icon, label, tone, style, ...props }) {
  const styles = useStyles(createStyles)
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  )
}

const createStyles = ({ touchTarget }) => ({
  button: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center'
  }
})
