import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/useStyles'
import { AppText, Icon } from '../../../ui'
import { describeStatus, getReminderTitle } from '../garageText'
import { useAssessedReminders } from '../hooks/useAssessedReminders'
import { STATUS_APPEARANCE } from '../reminderAppearance'

/** The most urgent reminder of `vehicle`, and how many others need attention. */
export function NextService({ vehicle }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [reminder, ...otherReminders] = useAssessedReminders(vehicle.id)
  if (!reminder) {
    return (
      <AppText variant="caption" tone="muted">
        {t('garage.noReminders')}
      </AppText>
    )
  }

  const { icon, tone } = STATUS_APPEARANCE[reminder.status]
  const otherCount = otherReminders.filter(({ status }) => status !== 'ok').length
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.text}>
        <View style={styles.service}>
          <AppText variant="strong" numberOfLines={1}>
            {getReminderTitle(t, reminder)}
          </AppText>
          <AppText tone={tone}>{describeStatus(t, reminder, vehicle.odoUnit)}</AppText>
        </View>
        {otherCount > 0 && (
          <AppText variant="caption" tone="muted">
            {t('garage.moreNeedAttention', { count: otherCount })}
          </AppText>
        )}
      </View>
    </View>
  )
}

const createStyles = ({ space }) => ({
  row: { flexDirection: 'row', gap: space(1) },
  text: { flex: 1 },
  service: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space(1) }
})
