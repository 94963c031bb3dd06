import { execFileSync } from 'node:child_process'
import { mkdirSync, rmSync } from 'node:fs'

import { getProjectPath } from '../native/projectFiles'

/** Returns the path of a new, empty directory under .cache/. */
export function createOutputDirectory(name) {
  const outputDirectory = getProjectPath('.cache/bundles', name)
  rmSync(outputDirectory, { recursive: true, force: true })
  mkdirSync(outputDirectory, { recursive: true })
  return outputDirectory
}

/** Runs a script of the react-native package, as a release build would, and returns its output. */
export function runReactNativeScript(scriptPath, args, env = {}) {
  return execFileSync(process.execPath, [`node_modules/react-native/${scriptPath}`, ...args], {
    cwd: getProjectPath(),
    env: { ...process.env, NODE_ENV: 'production', ...env },
    encoding: 'utf8',
    stdio: 'pipe'
  })
}
