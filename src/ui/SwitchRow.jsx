import { View } from 'react-native'
import { Switch, useTheme } from 'react-native-paper'

import { ListRow } from './ListRow'

// The whole row is the control, so the switch itself only shows the value.
const INDICATOR_STYLE = { pointerEvents: 'none' }

export function SwitchRow({ value, onChange, ...rowProps }) {
  const { colors, getTint } = useTheme()
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={INDICATOR_STYLE}>
          <Switch
            value={value}
            thumbColor={value ? colors.accent : colors.muted}
            trackColor={{ true: getTint(colors.accent, 0.45), false: colors.rule }}
          />
        </View>
      }
      {...rowProps}
    />
  )
}
