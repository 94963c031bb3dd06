import { FORD } from './ford'

const CATALOGUES = { ford: FORD }

/** Returns every make-specific definition as `{code, make, description}`. */
export function buildMakeDefinitions() {
  return Object.entries(CATALOGUES).flatMap(([make, catalogue]) =>
    Object.entries(catalogue).map(([code, description]) => ({ code, make, description }))
  )
}
