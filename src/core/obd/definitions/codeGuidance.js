import { getDerivedGuidance, getGuidanceForFault } from './derivedGuidance'
import { findMakeDefinition } from './describeCode'
import { findMake } from './makes'

async function findMakeGuidance(code, family) {
  const { default: makeTraits } = await import('../../../data/makeTraits.json')
  const traits = makeTraits.find(entry => entry.code === code && entry.make === family)
  return traits ? { ...(await getGuidanceForFault(traits)), isSpecific: false } : null
}

async function findGenericGuidance(code) {
  const { GUIDANCE_ENTRIES } = await import('../../../data/guidance')
  const entry = GUIDANCE_ENTRIES.find(({ codes }) => codes.includes(code))
  if (entry) {
    const { meaning, symptoms, causes, urgency } = entry
    return { meaning, symptoms, causes, urgency, isSpecific: true }
  }

  const derivedGuidance = await getDerivedGuidance(code)
  return derivedGuidance ? { ...derivedGuidance, isSpecific: false } : null
}

/**
 * Returns `{meaning, symptoms, causes, urgency, isSpecific}` for the definition that
 * `describeCode(code, makeText)` gives, or null. `causes` starts with the cheapest check.
 * `isSpecific` is false for guidance that follows only from the part and the kind of fault.
 */
export async function getCodeGuidance(code, makeText) {
  const make = findMake(makeText)
  const makeDefinition = await findMakeDefinition(code, make)
  return makeDefinition ? findMakeGuidance(code, make.family) : findGenericGuidance(code)
}
