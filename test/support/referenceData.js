import fs from 'node:fs'
import path from 'node:path'

const REFERENCE_DIRECTORY = path.resolve(__dirname, '../../../shared')

/**
 * Declares a suite over a third-party reference file that is kept outside the repository.
 * `defineTests` receives the file's text. Without the file, one skipped test names what is missing.
 */
export function describeWithReferenceFile(title, relativePath, defineTests) {
  const filePath = path.join(REFERENCE_DIRECTORY, relativePath)
  describe(`${title}`, () => {
    if (fs.existsSync(filePath)) {
      defineTests(fs.readFileSync(filePath, 'utf8'))
    } else {
      process.stderr.write(`Skipped "${title}": ../shared/${relativePath} is absent\n`)
      // eslint-disable-next-line jest/no-disabled-tests, jest/expect-expect -- reports the skip
      it.skip(`needs ../shared/${relativePath}`, () => {})
    }
  })
}
