import { View } from 'react-native'

import { useStyles } from '../../../styles/useStyles'
import { ActionButton } from '../../../ui'

/** A footer row. `main` and the optional `other` are the props of an ActionButton. */
export function ButtonPair({ main, other }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.row}>
      {other && <ActionButton kind="secondary" style={styles.button} {...other} />}
      <ActionButton style={styles.button} {...main} />
    </View>
  )
}

const createStyles = ({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space(1) },
  button: { flexGrow: 1, paddingHorizontal: space(1) }
})
