import { useEffect, useReducer, useState } from 'react'

/**
 * Calls the memoised async `loadData` on mount, when it or `revision` changes, and on `reload`.
 * `status` is loading, loaded or failed; a reload keeps the previous result until it ends.
 */
export function useLoadedData(loadData, revision) {
  const [result, setResult] = useState({ status: 'loading', data: null })
  const [reloadCount, reload] = useReducer(count => count + 1, 0)

  useEffect(() => {
    let isCurrent = true
    loadData().then(
      data => isCurrent && setResult({ status: 'loaded', data }),
      () => isCurrent && setResult({ status: 'failed', data: null })
    )
    return () => {
      isCurrent = false
    }
  }, [loadData, revision, reloadCount])

  return { ...result, reload }
}
