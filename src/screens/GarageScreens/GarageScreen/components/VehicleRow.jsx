import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../../styles/useStyles'
import { AppText, Icon, StatusTag, Touchable } from '../../../../ui'
import { NextService } from '../../components/NextService'
import { describeDistance, describeVehicle } from '../../garageText'

export function VehicleRow({ vehicle, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const description = describeVehicle(vehicle)
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View>
        <View style={styles.line}>
          <AppText variant="heading" numberOfLines={2} style={styles.text}>
            {vehicle.name}
          </AppText>
          <Icon name="chevron-right" tone="muted" />
        </View>
        {description !== '' && (
          <AppText variant="caption" tone="muted">
            {description}
          </AppText>
        )}
        <View style={styles.details}>
          <AppText variant="figure">
            {describeDistance(t, vehicle.odometer, vehicle.odoUnit)}
          </AppText>
          {vehicle.isActive && (
            <StatusTag label={t('garage.active')} icon="steering" tone="accent" />
          )}
        </View>
      </View>
      <NextService vehicle={vehicle} />
    </Touchable>
  )
}

const createStyles = ({ colors, space }) => ({
  row: {
    gap: space(1),
    paddingVertical: space(2),
    borderBottomWidth: 1,
    borderBottomColor: colors.rule
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space(1) },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space(2), marginTop: space(1) },
  text: { flex: 1 }
})
