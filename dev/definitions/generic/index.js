import fs from 'node:fs'
import path from 'node:path'
import { readCatalogueFile } from '../catalogue'

const CATALOGUE_DIRECTORY = path.join(__dirname, 'catalogue')

/** Returns every generic `{code, description, category, faultClass}`, sorted by code. */
export function readGenericCatalogue() {
  return fs
    .readdirSync(CATALOGUE_DIRECTORY)
    .filter(fileName => fileName.endsWith('.txt'))
    .flatMap(fileName => readCatalogueFile(path.join(CATALOGUE_DIRECTORY, fileName)))
    .sort((first, second) => first.code.localeCompare(second.code, 'en'))
}

export function buildGenericDefinitions() {
  return readGenericCatalogue().map(({ code, description }) => ({
    code,
    make: 'generic',
    description
  }))
}

/** Returns one `{category, faultClass, codes}` for each combination that the catalogue uses. */
export function buildGenericTraits() {
  const groups = new Map()
  for (const { code, category, faultClass } of readGenericCatalogue()) {
    const key = `${category} ${faultClass}`
    if (!groups.has(key)) groups.set(key, { category, faultClass, codes: [] })
    groups.get(key).codes.push(code)
  }
  return [...groups.keys()].sort().map(key => groups.get(key))
}
