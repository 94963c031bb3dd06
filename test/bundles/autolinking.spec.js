import { mkdirSync, readdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { dependencies } from '../../package.json'
import { APP_MANIFEST_PATH, readPermissions } from '../native/androidManifest'
import { getProjectPath, hasFile, readJson, readText } from '../native/projectFiles'
import { createOutputDirectory, runReactNativeScript } from './nativeTools'

const MAPBOX_PACKAGE = '@rnmapbox/maps'
const LIBRARY_PACKAGES = Object.keys(dependencies).filter(name => name !== 'react-native')

const listPackageFiles = packageName => readdirSync(getProjectPath('node_modules', packageName))
const NATIVE_FILE_PATTERNS = { android: /^android$/, ios: /\.podspec$/ }

const listNativePackages = platform =>
  LIBRARY_PACKAGES.filter(packageName =>
    listPackageFiles(packageName).some(name => NATIVE_FILE_PATTERNS[platform].test(name))
  )

/** Runs the command that Gradle and CocoaPods run, with `token` in the environment file. */
function runAutolinking(outputDirectory, token) {
  const envPath = path.join(outputDirectory, '.env')
  writeFileSync(envPath, readText('.env.example').replace('MAPBOX_TOKEN=', `MAPBOX_TOKEN=${token}`))
  return JSON.parse(runReactNativeScript('cli.js', ['config'], { ENVFILE: envPath }))
}

/** Returns the paths of the generated files. */
function runCodegen(outputDirectory, platform, autolinkingConfig) {
  // `pod install` leaves the autolinking result here for codegen.
  const configDirectory = path.join(outputDirectory, 'build/generated/autolinking')
  mkdirSync(configDirectory, { recursive: true })
  writeFileSync(path.join(configDirectory, 'autolinking.json'), JSON.stringify(autolinkingConfig))
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${getProjectPath()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath'
  ])
  return readdirSync(outputDirectory, { recursive: true })
}

describe.each([
  { title: 'with a Mapbox token', token: 'pk.test' },
  { title: 'without a Mapbox token', token: '' }
])('a build $title', ({ token }) => {
  let outputDirectory
  let config

  beforeAll(() => {
    outputDirectory = createOutputDirectory(token ? 'with-token' : 'without-token')
    config = runAutolinking(outputDirectory, token)
  })

  it('finds the Android application id', () => {
    expect(config.project.android).toMatchObject({
      packageName: 'app.glowline',
      applicationId: 'app.glowline'
    })
  })

  describe.each(['android', 'ios'])('for %s', platform => {
    const nativePackages = listNativePackages(platform)
    const isExpected = packageName => Boolean(token) || packageName !== MAPBOX_PACKAGE

    it('links every native dependency, and Mapbox only with a token', () => {
      const linkedPackages = Object.values(config.dependencies)
        .filter(dependency => dependency.platforms[platform])
        .map(dependency => dependency.name)
      expect(linkedPackages).toEqual(nativePackages.filter(isExpected))
    })

    it('generates code for every linked library that has a codegen spec', () => {
      const generatedPaths = runCodegen(path.join(outputDirectory, platform), platform, config)
      const getSpecName = packageName =>
        readJson(`node_modules/${packageName}/package.json`).codegenConfig?.name
      const isGenerated = packageName =>
        generatedPaths.some(filePath => filePath.includes(getSpecName(packageName)))
      const specPackages = nativePackages.filter(getSpecName)
      expect(specPackages.filter(isGenerated)).toEqual(specPackages.filter(isExpected))
    })
  })
})

describe('a build with a secret Mapbox token', () => {
  it('is refused', () => {
    expect(() => runAutolinking(createOutputDirectory('secret-token'), 'sk.test')).toThrow(
      'must be a public token'
    )
  })
})

describe('Android libraries', () => {
  const listLibraryFiles = relativePath =>
    listNativePackages('android')
      .map(name => `node_modules/${name}/android/${relativePath}`)
      .filter(hasFile)

  it('do not call jcenter(), which Gradle 9 lacks', () => {
    expect(
      listLibraryFiles('build.gradle').filter(filePath =>
        /^\s*jcenter\(\)/m.test(readText(filePath))
      )
    ).toEqual([])
  })

  it('merge in no permission that the app neither declares nor removes', () => {
    const { declared, removed } = readPermissions(APP_MANIFEST_PATH)
    const merged = listLibraryFiles('src/main/AndroidManifest.xml').flatMap(
      filePath => readPermissions(filePath).declared
    )
    expect([...declared, ...removed]).toEqual(expect.arrayContaining(merged))
  })
})
