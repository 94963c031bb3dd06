import { GENERIC_DEFINITION_FILES } from '../../../data/genericDefinitions'
import { getCodeSystem, isManufacturerCode, mayHaveMakeDefinition } from './codeFormat'
import { findMake } from './makes'

export const UNKNOWN_DEFINITION = { description: 'Unknown code', source: 'unknown' }

/** `make` is a result of `findMake`, or null. */
export async function findMakeDefinition(code, make) {
  // Most scans hold only standard codes, and never have to load this file.
  if (!make || !mayHaveMakeDefinition(code)) return undefined

  const { default: definitions } = await import('../../../data/makeDefinitions.json')
  return definitions.find(definition => definition.code === code && definition.make === make.family)
}

async function findGenericDefinition(code) {
  const file = GENERIC_DEFINITION_FILES.find(({ codePattern }) => codePattern.test(code))
  if (!file) return undefined

  const { default: definitions } = await file.load()
  return definitions.find(definition => definition.code === code)
}

async function findDefinition(code, make) {
  const makeDefinition = await findMakeDefinition(code, make)
  if (makeDefinition) return { ...makeDefinition, source: 'make' }

  const genericDefinition = await findGenericDefinition(code)
  return genericDefinition ? { ...genericDefinition, source: 'generic' } : UNKNOWN_DEFINITION
}

/** Describes a well-formed `code` ("P0420"). `makeText` is the make as typed, or null. */
export async function describeCode(code, makeText) {
  const make = findMake(makeText)
  const { description, source } = await findDefinition(code, make)
  return {
    code,
    description,
    source,
    system: getCodeSystem(code),
    isManufacturerCode: isManufacturerCode(code),
    makeName: make?.name ?? null
  }
}
