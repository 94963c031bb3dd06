import { useCallback } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectScansRevision } from '../../../store/obd'
import { useLoadedData } from '../../hooks/useLoadedData'

/**
 * As `useLoadedData` for the thunk `createThunk(argument)`, which runs again after each write of a
 * scan. `data` is null until it is that of this `argument`.
 */
export function useStoredScans(createThunk, argument) {
  const dispatch = useDispatch()
  const revision = useSelector(selectScansRevision)
  const { data, ...result } = useLoadedData(
    useCallback(
      async () => ({ argument, value: await dispatch(createThunk(argument)) }),
      [dispatch, createThunk, argument]
    ),
    revision
  )
  return { ...result, data: data && data.argument === argument ? data.value : null }
}
