// Writes the licence list that the About page shows. It runs after every install, so the list always
// matches the installed packages, and its output is not committed.
import fs from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/data/licences.json')
const LICENCE_FILE_NAME = /^(licen[cs]e|notice)/i
// Compilers and bundlers that libraries list as dependencies, of which nothing ships in the app.
const BUILD_TOOL_NAME =
  /^(@babel\/(?!runtime)|@types\/|@jest\/|babel-|metro(?!-runtime)|hermes-|yargs|glob$|@react-native\/(codegen|community-cli-plugin|gradle-plugin))/

const readManifest = directory =>
  JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'))

function findPackageDirectory(name, dependentDirectory) {
  const searchDirectories = createRequire(`${dependentDirectory}/`).resolve.paths(`${name}/`)
  return searchDirectories.map(directory => path.join(directory, name)).find(fs.existsSync)
}

function readLicenceText(directory) {
  const texts = fs
    .readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isFile() && LICENCE_FILE_NAME.test(entry.name))
    .map(entry => fs.readFileSync(path.join(directory, entry.name), 'utf8').trim())
  // Licence files are wrapped at 80 columns; a phone wraps paragraphs itself.
  return texts.join('\n\n').replace(/(\S)[ \r]*\n *(?=\S)/g, '$1 ') || null
}

function collectLibraries(dependentDirectory, librariesByName) {
  for (const name of Object.keys(readManifest(dependentDirectory).dependencies ?? {})) {
    if (librariesByName.has(name) || BUILD_TOOL_NAME.test(name)) continue
    const directory = findPackageDirectory(name, dependentDirectory)
    const manifest = readManifest(directory)
    const licence = manifest.license ?? manifest.licenses[0].type
    librariesByName.set(name, { name, licence, text: readLicenceText(directory) })
    collectLibraries(directory, librariesByName)
  }
  return [...librariesByName.values()]
}

const libraries = collectLibraries(PROJECT_DIRECTORY, new Map())
libraries.sort((first, second) => first.name.localeCompare(second.name))
fs.writeFileSync(OUTPUT_PATH, JSON.stringify(libraries))
