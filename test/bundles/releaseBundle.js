import { SourceMap } from 'node:module'
import path from 'node:path'

import { getProjectPath, readJson, readText } from '../native/projectFiles'
import { createOutputDirectory, runReactNativeScript } from './nativeTools'

const getRelativePath = sourcePath => path.relative(getProjectPath(), getProjectPath(sourcePath))

/** Returns the package that contains `sourcePath`, or `sourcePath` if it is the app's own. */
export const getOwner = sourcePath =>
  sourcePath.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1] ?? sourcePath

export function buildReleaseBundle(platform) {
  const bundlePath = path.join(createOutputDirectory(platform), 'index.bundle')
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`
  ])
  const lines = readText(bundlePath).split('\n')
  const sourceMapJson = readJson(`${bundlePath}.map`)
  const sourceMap = new SourceMap(sourceMapJson)

  return {
    bundlePath,
    sourcePaths: sourceMapJson.sources.map(getRelativePath),

    /** Returns the sorted owners of the minified code that matches the global regex `pattern`. */
    findOwners(pattern) {
      const sourcePaths = lines.flatMap((line, lineIndex) =>
        [...line.matchAll(pattern)].map(
          match => sourceMap.findEntry(lineIndex, match.index).originalSource
        )
      )
      return [...new Set(sourcePaths.map(getRelativePath).map(getOwner))].sort()
    }
  }
}
