import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { useSelector } from 'react-redux'

import { selectClipsRevision } from '../../../store/dashcam'
import { useLoadedData } from '../../hooks/useLoadedData'

/** `useLoadedData` that loads again when the stored clips change, but only on a visible screen. */
export function useClipData(loadData) {
  const isFocused = useIsFocused()
  const revision = useSelector(state => (isFocused ? selectClipsRevision(state) : null))
  const loadedRevisionRef = useRef(revision)
  const { status, data, reload } = useLoadedData(loadData)

  useEffect(() => {
    if (revision === null || revision === loadedRevisionRef.current) return
    loadedRevisionRef.current = revision
    reload()
  }, [revision, reload])

  return { status, data, reload }
}
