import fs from 'node:fs'
import { buildDataFiles } from './dataFiles'

describe('bundled definition files', () => {
  it('equal the output of `npm run build:definitions`', () => {
    const staleFilePaths = buildDataFiles()
      .filter(({ filePath, text }) => fs.readFileSync(filePath, 'utf8') !== text)
      .map(({ filePath }) => filePath)
    expect(staleFilePaths).toEqual([])
  })
})
