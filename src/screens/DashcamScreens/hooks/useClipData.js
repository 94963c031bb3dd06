import { useIsFocused } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectClipsRevision } from '../../../store/dashcam'
import { useLoadedData } from '../../hooks/useLoadedData'

/** `useLoadedData` that loads again when the stored clips change, but only on a visible screen. */
export function useClipData(loadData) {
  const isFocused = useIsFocused()
  const revision = useSelector(
    selectClipsRevision,
    (previous, next) => !isFocused || previous === next
  )
  return useLoadedData(loadData, revision)
}
