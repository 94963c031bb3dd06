import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../../styles/useStyles'
import { AppText, Icon, Touchable } from '../../ui'

export function TabBar({ state, descriptors, navigation }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()

  function pressTab(route, isSelected) {
    // The selected tab's stack returns to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
    if (!isSelected) navigation.navigate(route.name)
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options
        const isSelected = index === state.index
        const tone = isSelected ? 'accent' : 'muted'
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => pressTab(route, isSelected)}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon name={icon} tone={tone} />
            <AppText tone={tone} allowFontScaling={false} numberOfLines={1} style={styles.label}>
              {title}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, space, fontFamilies }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.rule
  },
  tab: { flex: 1, height: space(7.5), alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    top: -1,
    left: space(1),
    right: space(1),
    height: 2,
    backgroundColor: colors.accent
  },
  label: { fontFamily: fontFamilies.bodyStrong, fontSize: 12, lineHeight: 18 }
})
