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
  const sourcePaths = readJson(`${bundlePath}.map`).sources.map(getRelativePath)
  // After its polyfills, Metro defines each module with __d(, in the order of the source map.
  const modulePaths = sourcePaths.slice(sourcePaths.indexOf('index.js'))
  const moduleCodes = readText(bundlePath)
    .split(/^__d\(/m)
    .slice(1)
  if (moduleCodes.length !== modulePaths.length) {
    throw new Error(`${moduleCodes.length} modules do not match ${modulePaths.length} sources`)
  }

  return {
    bundlePath,
    sourcePaths,

    /** Returns the sorted owners of the modules whose minified code matches `pattern`. */
    findOwners(pattern) {
      const matchingPaths = modulePaths.filter((_, index) => pattern.test(moduleCodes[index]))
      return [...new Set(matchingPaths.map(getOwner))].sort()
    }
  }
}
