import { useEffect } from 'react'
import { useDispatch } from 'react-redux'

import { enterHudScreenMode, leaveHudScreenMode } from '../../../store/app'

export function useHudScreenMode() {
  const dispatch = useDispatch()
  useEffect(() => {
    dispatch(enterHudScreenMode())
    return () => dispatch(leaveHudScreenMode())
  }, [dispatch])
}
