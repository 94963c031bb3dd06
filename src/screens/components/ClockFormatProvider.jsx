import { createContext, useEffect, useState } from 'react'

import { useDevice } from '../../ui'

export const Uses24HourClockContext = createContext(true)

/** Reads the phone's clock format again on each return to the app, since no event reports it. */
export function ClockFormatProvider({ children }) {
  const { system, appState } = useDevice()
  const [uses24HourClock, setUses24HourClock] = useState(() => system.uses24HourClock())

  useEffect(
    () => appState.subscribe(() => setUses24HourClock(system.uses24HourClock())),
    [system, appState]
  )

  return <Uses24HourClockContext value={uses24HourClock}>{children}</Uses24HourClockContext>
}
