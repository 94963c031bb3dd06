import { findDefinition } from './describeCode'
import { findMake } from './makes'

async function findSpecificGuidance(code) {
  const { GUIDANCE_ENTRIES } = await import('../../../data/guidance')
  const entry = GUIDANCE_ENTRIES.find(({ codes }) => codes.includes(code))
  if (!entry) return null

  const { meaning, symptoms, causes, urgency } = entry
  return { meaning, symptoms, causes, urgency, isSpecific: true }
}

/**
 * Returns `{meaning, symptoms, causes, urgency, isSpecific}` for the definition that
 * `describeCode(code, makeText)` gives, or null. `causes` starts with the cheapest check.
 */
export async function getCodeGuidance(code, makeText) {
  const definition = await findDefinition(code, findMake(makeText))
  return definition.source === 'generic' ? findSpecificGuidance(code) : null
}
