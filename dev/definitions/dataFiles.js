import path from 'node:path'
import { buildGenericDefinitions, buildGenericTraits } from './generic'
import { buildMakeDefinitions, buildMakeTraits } from './makes'

const DATA_DIRECTORY = path.resolve(__dirname, '../../src/data')

const BUILDERS_BY_FILE_NAME = {
  'genericDefinitions.json': buildGenericDefinitions,
  'genericTraits.json': buildGenericTraits,
  'makeDefinitions.json': buildMakeDefinitions,
  'makeTraits.json': buildMakeTraits
}

// One entry per line keeps diffs readable without the size of indented JSON.
function formatJsonArray(entries) {
  return `[\n${entries.map(entry => JSON.stringify(entry)).join(',\n')}\n]\n`
}

/** Builds each bundled data file as `{filePath, entryCount, text}`, without writing it. */
export function buildDataFiles() {
  return Object.entries(BUILDERS_BY_FILE_NAME).map(([fileName, buildEntries]) => {
    const entries = buildEntries()
    return {
      filePath: path.join(DATA_DIRECTORY, fileName),
      entryCount: entries.length,
      text: formatJsonArray(entries)
    }
  })
}
