import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { showToast } from '../../store/app'
import { selectDrive } from '../../store/drive'

export function getTripDetailParams(tripId) {
  return { screen: 'TripDetail', params: { tripId }, initial: false, pop: true }
}

/**
 * Keeps the HUD open exactly while a trip runs. The store decides that, because a trip can also end
 * from its notification, and can outlive the screens.
 */
export function useTripNavigation(rootNavigation) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isTripRunning = useSelector(state => selectDrive(state).status !== 'idle')
  const endedTripId = useSelector(state => selectDrive(state).lastEndedTripId)
  const hasWriteError = useSelector(state => selectDrive(state).hasWriteError)
  const wasTripRunningRef = useRef(false)

  useEffect(() => {
    if (isTripRunning === wasTripRunningRef.current) return
    wasTripRunningRef.current = isTripRunning
    if (isTripRunning) {
      rootNavigation.navigate('Hud')
    } else if (endedTripId && !hasWriteError) {
      const params = { screen: 'TripsTab', params: getTripDetailParams(endedTripId) }
      rootNavigation.navigate('Home', params, { pop: true })
    } else {
      rootNavigation.navigate('Home', { screen: 'DriveTab' }, { pop: true })
      // The Drive tab explains a failed write.
      if (!hasWriteError) dispatch(showToast(t('drive.tripNotKept')))
    }
  }, [isTripRunning, endedTripId, hasWriteError, rootNavigation, dispatch, t])
}
