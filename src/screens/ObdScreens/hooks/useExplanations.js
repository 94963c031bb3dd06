import { useCallback } from 'react'

import { explainCodes } from '../../../core/obd/presentation'
import { useLoadedData } from '../../hooks/useLoadedData'

const NO_EXPLANATIONS = []

/** Returns the explanations loaded so far for `codes`, and never one that is for another make. */
export function useExplanations(codes, make) {
  // As text, an equal list of codes does not start another load.
  const codesJson = JSON.stringify(codes)
  const { data } = useLoadedData(
    useCallback(
      async () => ({ make, explanations: await explainCodes(JSON.parse(codesJson), make) }),
      [codesJson, make]
    )
  )
  return data?.make === make ? data.explanations : NO_EXPLANATIONS
}
