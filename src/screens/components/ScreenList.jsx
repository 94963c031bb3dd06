import { FlashList } from '@shopify/flash-list'
import { useLayoutEffect, useRef } from 'react'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles'

// FlashList would scroll to keep its first row still, and so hide a row added above it.
const NO_SCROLL_ANCHORING = { disabled: true }

// FlashList throws if a row's layout event arrives after the row has left a list that shrank.
function ListCell({ index, onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null)

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout
    return () => {
      onLayoutRef.current = null
    }
  }, [onLayout])

  return <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />
}

/** A long list with the screen's margins, as the "fixed" body of a ScreenLayout. */
export function ScreenList(listProps) {
  const styles = useStyles(createStyles)
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyExtractor={item => item.id}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  )
}

const createStyles = ({ space }) => ({
  header: { paddingTop: space(2) },
  content: { paddingHorizontal: space(2), paddingBottom: space(2) }
})
