import { View } from 'react-native'

import { useStyles } from '../../../styles/useStyles'
import { useContentWidth } from '../../hooks/useContentWidth'

const ASPECT_RATIO = 16 / 9

/** A 16:9 frame that a video fills. Other children are centred, and large text makes it taller. */
export function VideoFrame({ children }) {
  const styles = useStyles(createStyles)
  const frameWidth = useContentWidth()
  return <View style={[styles.frame, { minHeight: frameWidth / ASPECT_RATIO }]}>{children}</View>
}

const createStyles = ({ colors, space, roundness }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(1),
    padding: space(2),
    overflow: 'hidden',
    backgroundColor: colors.black,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: roundness
  }
})
