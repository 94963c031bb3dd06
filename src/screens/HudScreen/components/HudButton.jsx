import { useStyles } from '../../../styles/useStyles'
import { AppText, Icon, Touchable } from '../../../ui'

/** With `isOn` it is a switch, otherwise a button. */
export function HudButton({ icon, label, isOn, tone = isOn ? 'accent' : 'text', ...props }) {
  const styles = useStyles(createStyles)
  const switchProps = isOn === undefined ? {} : { role: 'switch', 'aria-checked': isOn }
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isOn && styles.on]}
      {...switchProps}
      {...props}
    >
      <Icon name={icon} size={28} tone={tone} />
      <AppText variant="caption" tone={tone} allowFontScaling={false} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  )
}

const createStyles = ({ colors, space, roundness }) => ({
  button: {
    flexGrow: 1,
    minWidth: space(8),
    height: space(8),
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space(0.5),
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: roundness
  },
  on: { backgroundColor: colors.accentTint, borderColor: colors.accent }
})
