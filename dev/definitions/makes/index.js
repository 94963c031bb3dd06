import fs from 'node:fs'
import path from 'node:path'
import { readCatalogueFile } from '../catalogue'

// Each file is named after a family key of src/core/obd/definitions/makes.js.
const CATALOGUE_DIRECTORY = path.join(__dirname, 'catalogue')

function readFamilyCatalogue(fileName) {
  const make = path.basename(fileName, '.txt')
  return readCatalogueFile(path.join(CATALOGUE_DIRECTORY, fileName))
    .map(entry => ({ ...entry, make }))
    .sort((first, second) => first.code.localeCompare(second.code, 'en'))
}

function readMakeCatalogue() {
  return fs
    .readdirSync(CATALOGUE_DIRECTORY)
    .filter(fileName => fileName.endsWith('.txt'))
    .sort()
    .flatMap(readFamilyCatalogue)
}

/** Returns every `{code, make, description}`, where `make` is a family key. */
export function buildMakeDefinitions() {
  return readMakeCatalogue().map(({ code, make, description }) => ({ code, make, description }))
}

/** Returns `{code, make, category, faultClass}` for each definition that has a category. */
export function buildMakeTraits() {
  return readMakeCatalogue()
    .filter(({ category }) => category !== null)
    .map(({ code, make, category, faultClass }) => ({ code, make, category, faultClass }))
}
