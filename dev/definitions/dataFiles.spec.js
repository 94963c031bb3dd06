import fs from 'node:fs'

import { GENERIC_DEFINITION_FILES } from '../../src/data/genericDefinitions'
import { buildDataFiles } from './dataFiles'
import { buildGenericDefinitions } from './generic'

describe('bundled definition files', () => {
  it('equal the output of `npm run build:definitions`', () => {
    const staleFilePaths = buildDataFiles()
      .filter(({ filePath, text }) => fs.readFileSync(filePath, 'utf8') !== text)
      .map(({ filePath }) => filePath)
    expect(staleFilePaths).toEqual([])
  })

  it('have exactly one file for each generic code', () => {
    const countFiles = code =>
      GENERIC_DEFINITION_FILES.filter(({ codePattern }) => codePattern.test(code)).length

    expect(buildGenericDefinitions().filter(({ code }) => countFiles(code) !== 1)).toEqual([])
  })
})
