import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'
import { ActionButton } from './ActionButton'
import { AppText } from './AppText'
import { Icon } from './Icon'

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  actionLabel,
  onAction,
  children
}) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.container}>
      <Icon name={icon} size={48} tone={tone} />
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText tone="muted" style={styles.text}>
        {message}
      </AppText>
      {actionLabel && <ActionButton label={actionLabel} onPress={onAction} style={styles.action} />}
      {children}
    </View>
  )
}

export function LoadingState({ message }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} />
      <AppText tone="muted" style={styles.text}>
        {message ?? t('common.loading')}
      </AppText>
    </View>
  )
}

export function ErrorState({ onRetry }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  )
}

const createStyles = ({ space }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(1),
    padding: space(2)
  },
  text: { maxWidth: space(52), textAlign: 'center' },
  action: { marginTop: space(1), minWidth: space(22) }
})
