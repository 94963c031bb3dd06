/**
 * Returns the `{meaning, symptoms, causes, urgency}` that a part `category` and a `faultClass`
 * support. `causes` starts with the cheapest check; `urgency` is null where they do not decide it.
 */
export async function getGuidanceForFault({ category, faultClass }) {
  const { PART_CATEGORIES, FAULT_CLASSES } = await import('../../../data/derivedGuidance')
  const part = PART_CATEGORIES[category]
  const fault = FAULT_CLASSES[faultClass]
  const categoryCauses = fault.includesCategoryCauses ? (part.causes ?? []) : []
  return {
    meaning: fault.meaning ? `${part.meaning} ${fault.meaning}` : part.meaning,
    symptoms: part.symptoms,
    causes: [...categoryCauses, ...fault.causes],
    urgency: part.stopNowFaultClasses?.includes(faultClass) ? 'stopNow' : part.urgency
  }
}

/** Returns the result of `getGuidanceForFault` for a generic `code`, or null for any other code. */
export async function getDerivedGuidance(code) {
  const { default: traitGroups } = await import('../../../data/genericTraits.json')
  const traits = traitGroups.find(({ codes }) => codes.includes(code))
  return traits ? getGuidanceForFault(traits) : null
}
