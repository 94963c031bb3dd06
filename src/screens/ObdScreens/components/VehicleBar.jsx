import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatDefinitionSet, formatVehicleName } from '../../../core/obd/presentation'
import { useStyles } from '../../../styles/useStyles'
import { ActionButton, AppText, Icon } from '../../../ui'

/** Names the VehicleChoice `choice` and its definitions, unless `title` and `subtitle` are given. */
export function VehicleBar({ choice, title, subtitle, isChangeDisabled, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.bar}>
      <Icon name="car-outline" tone="muted" />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {title ?? formatVehicleName(t, choice)}
        </AppText>
        <AppText variant="caption" tone="muted">
          {subtitle ?? formatDefinitionSet(t, choice.make)}
        </AppText>
      </View>
      {onChange && (
        <ActionButton
          kind="text"
          label={t('obd.vehicle.change')}
          disabled={isChangeDisabled}
          onPress={onChange}
        />
      )}
    </View>
  )
}

const createStyles = ({ space, touchTarget }) => ({
  bar: { minHeight: touchTarget, flexDirection: 'row', alignItems: 'center', gap: space(1.5) },
  text: { flex: 1 }
})
