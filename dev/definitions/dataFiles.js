import path from 'node:path'

import { GENERIC_DEFINITION_FILES } from '../../src/data/genericDefinitions'
import { buildGenericDefinitions, buildGenericTraits } from './generic'
import { buildMakeDefinitions, buildMakeTraits } from './makes'

const DATA_DIRECTORY = path.resolve(__dirname, '../../src/data')

function buildEntriesByFileName() {
  const genericDefinitions = buildGenericDefinitions()
  return [
    ...GENERIC_DEFINITION_FILES.map(({ name, codePattern }) => [
      `genericDefinitions/${name}`,
      genericDefinitions.filter(({ code }) => codePattern.test(code))
    ]),
    ['genericTraits.json', buildGenericTraits()],
    ['makeDefinitions.json', buildMakeDefinitions()],
    ['makeTraits.json', buildMakeTraits()]
  ]
}

// One entry per line keeps diffs readable without the size of indented JSON.
function formatJsonArray(entries) {
  return `[\n${entries.map(entry => JSON.stringify(entry)).join(',\n')}\n]\n`
}

/** Builds each bundled data file as `{filePath, entryCount, text}`, without writing it. */
export function buildDataFiles() {
  return buildEntriesByFileName().map(([fileName, entries]) => ({
    filePath: path.join(DATA_DIRECTORY, fileName),
    entryCount: entries.length,
    text: formatJsonArray(entries)
  }))
}
