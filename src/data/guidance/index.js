import ignition from './ignition.json'

export const GUIDANCE_ENTRIES = [...ignition]
