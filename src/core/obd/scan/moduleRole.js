// CAN 11-bit addresses are assigned by ISO 15765-4, and one-byte addresses by SAE J2178.
const ENGINE_ADDRESS = /^(7E8|1[0-7])$/
const TRANSMISSION_ADDRESS = /^(7E9|1[89A-F])$/

/** @returns {'engine'|'transmission'|'other'|'unknown'} */
export function getModuleRole(moduleId) {
  if (moduleId === null) return 'unknown'
  if (ENGINE_ADDRESS.test(moduleId)) return 'engine'
  return TRANSMISSION_ADDRESS.test(moduleId) ? 'transmission' : 'other'
}
