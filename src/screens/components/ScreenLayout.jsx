import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../../styles/useStyles'
import { AppText, IconAction } from '../../ui'

// Room for a field's error message and the footer between the caret and the keyboard.
const KEYBOARD_OFFSET = 136

/**
 * The header, body and optional fixed `footer` of a screen. `body` is "scroll" (padded), "form"
 * (also follows the keyboard) or "fixed" (unpadded, for a ScreenList).
 */
export function ScreenLayout({ title, actions, body = 'scroll', footer, children }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const navigation = useNavigation()
  const route = useRoute()
  const isFirstInStack = useNavigationState(state => state.routes[0].key === route.key)
  // Inside a tab, the tab bar covers the bottom inset.
  const isInsideTab = navigation.getParent() !== undefined
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isInsideTab ? 0 : insets.bottom
  }
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content
  }

  const footerView = footer && <View style={styles.footer}>{footer}</View>

  // A closing screen takes taps during its animation, and must not close the one underneath.
  const goBack = () => navigation.isFocused() && navigation.goBack()

  return (
    <View style={[styles.screen, insetStyle]}>
      <View style={styles.header}>
        {!isFirstInStack && (
          <IconAction icon="arrow-left" label={t('common.back')} onPress={goBack} />
        )}
        <AppText
          variant="title"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={[styles.title, isFirstInStack && styles.firstTitle]}
        >
          {title}
        </AppText>
        {actions}
      </View>
      {body === 'fixed' && <View style={styles.fixedBody}>{children}</View>}
      {body === 'scroll' && <ScrollView {...scrollProps}>{children}</ScrollView>}
      {body === 'form' && (
        <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} {...scrollProps}>
          {children}
        </KeyboardAwareScrollView>
      )}
      {body === 'form' ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>{footerView}</KeyboardStickyView>
      ) : (
        footerView
      )}
    </View>
  )
}

const createStyles = ({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: space(7),
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space(0.5),
    borderBottomWidth: 1,
    borderBottomColor: colors.rule
  },
  title: { flex: 1, paddingTop: space(1), paddingBottom: space(0.5) },
  firstTitle: { marginLeft: space(1.5) },
  fixedBody: { flex: 1 },
  content: { flexGrow: 1, gap: space(2), padding: space(2) },
  footer: {
    gap: space(1),
    paddingHorizontal: space(2),
    paddingVertical: space(1.5),
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderTopColor: colors.rule
  }
})
