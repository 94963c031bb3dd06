import fs from 'node:fs'
import path from 'node:path'
import { buildDataFiles } from './dataFiles'

for (const { filePath, entryCount, text } of buildDataFiles()) {
  fs.writeFileSync(filePath, text)
  console.log(`${path.basename(filePath)}: ${entryCount} entries`)
}
