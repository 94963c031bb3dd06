import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../../../../styles/useStyles'
import { AppText, Icon } from '../../../../ui'

const NODES = [
  { key: 'phone', icon: 'cellphone' },
  { key: 'adapter', icon: 'serial-port' },
  { key: 'car', icon: 'car-outline' }
]

/** Draws phone, adapter and car, lit up to `currentNode`, which is `ready`, `busy` or `failed`. */
export function LinkDiagram({ currentNode, nodeStatus }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const currentIndex = NODES.findIndex(({ key }) => key === currentNode)

  function getTone(index) {
    if (index > currentIndex) return 'outline'
    return index === currentIndex && nodeStatus === 'failed' ? 'warning' : 'accent'
  }

  return (
    <View aria-hidden style={styles.diagram}>
      {NODES.map(({ key, icon }, index) => {
        const color = colors[getTone(index)]
        return (
          <Fragment key={key}>
            {index > 0 && <View style={[styles.connector, { backgroundColor: color }]} />}
            <View style={styles.node}>
              <View style={[styles.frame, { borderColor: color }]}>
                {index === currentIndex && nodeStatus === 'busy' ? (
                  <ActivityIndicator color={color} />
                ) : (
                  <Icon name={icon} size={28} color={color} />
                )}
              </View>
              <AppText variant="label" tone="muted" allowFontScaling={false}>
                {t(`obd.connect.nodes.${key}`)}
              </AppText>
            </View>
          </Fragment>
        )
      })}
    </View>
  )
}

const createStyles = ({ space, roundness }) => ({
  diagram: { flexDirection: 'row', marginBottom: space(0.5) },
  node: { width: space(8.5), alignItems: 'center', gap: space(1) },
  frame: {
    width: space(6),
    height: space(6),
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: roundness
  },
  connector: { flex: 1, height: 1, marginTop: space(3) }
})
