import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { isServiceAboveOdometer } from '../../../../core/garage/reminders'
import { useStyles } from '../../../../styles/useStyles'
import { ActionButton, AppText, Icon, ListRow, MeterBar, Notice, StatusTag } from '../../../../ui'
import {
  describeLastService,
  describeNextService,
  describeStatus,
  getReminderTitle
} from '../../garageText'
import { STATUS_APPEARANCE, TYPE_ICONS } from '../../reminderAppearance'

export function ReminderRow({ reminder, vehicle, onEdit, onMarkDone }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { odoUnit } = vehicle
  const { icon, tone } = STATUS_APPEARANCE[reminder.status]
  const title = getReminderTitle(t, reminder)

  return (
    <View style={styles.row}>
      <ListRow
        title={title}
        icon={TYPE_ICONS[reminder.type]}
        iconTone={tone}
        accessibilityHint={t('garage.editReminder')}
        trailing={
          <View style={styles.status}>
            <StatusTag label={t(`garage.status.${reminder.status}`)} icon={icon} tone={tone} />
            <Icon name="chevron-right" tone="muted" />
          </View>
        }
        onPress={onEdit}
      >
        <AppText variant="caption" tone={tone}>
          {describeStatus(t, reminder, odoUnit)}
        </AppText>
      </ListRow>
      <MeterBar fraction={1 - reminder.countdowns[0].remainingFraction} tone={tone} />
      <View style={styles.footer}>
        <View style={styles.services}>
          <AppText variant="caption" tone="muted">
            {describeLastService(t, reminder, odoUnit)}
          </AppText>
          <AppText variant="caption" tone="muted">
            {describeNextService(t, reminder, odoUnit)}
          </AppText>
        </View>
        <ActionButton
          kind="text"
          label={t('garage.markDone')}
          aria-label={t('garage.detail.markReminderDone', { title })}
          onPress={onMarkDone}
        />
      </View>
      {isServiceAboveOdometer(reminder, vehicle) && (
        <Notice tone="warning" message={t('garage.detail.serviceAboveOdometer')} />
      )}
    </View>
  )
}

const createStyles = ({ colors, space }) => ({
  row: { paddingBottom: space(1), borderBottomWidth: 1, borderBottomColor: colors.rule },
  status: { flexDirection: 'row', alignItems: 'center' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: space(1), marginVertical: space(0.5) },
  services: { flex: 1 }
})
