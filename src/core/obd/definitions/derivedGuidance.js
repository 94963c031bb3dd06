const CATEGORY_GUIDANCE = {
  misfire: {
    meaning: 'Fuel is not burning properly in the engine, which can ruin the catalytic converter.',
    symptoms: ['Shaking or rough idle', 'Loss of power'],
    causes: ['Worn spark plug', 'Failed ignition coil or lead', 'Faulty fuel injector'],
    urgency: 'soon'
  }
}

/** Returns `{meaning, symptoms, causes, urgency}` for a generic `code`, or null for any other. */
export async function getDerivedGuidance(code) {
  const { default: traitGroups } = await import('../../../data/genericTraits.json')
  const traits = traitGroups.find(({ codes }) => codes.includes(code))
  return traits ? CATEGORY_GUIDANCE[traits.category] : null
}
