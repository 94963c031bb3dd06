import { execFileSync } from 'node:child_process'
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { parse as parseXcodeProject } from '@bacons/xcode/json'

import { name as appName } from '../../app.json'
import fontPaths from '../../assets/fonts.json'
import { version } from '../../package.json'
import { getProjectPath, hasFile, readJson, readPlist, readText } from './projectFiles'

const ASSETS = 'ios/Glowline/Images.xcassets'

const infoPlist = readPlist('ios/Glowline/Info.plist')
const { objects } = parseXcodeProject(readText('ios/Glowline.xcodeproj/project.pbxproj'))

const findObjects = isa => Object.values(objects).filter(object => object.isa === isa)
const listBuildPhaseFileNames = isa =>
  findObjects(isa)[0].files.map(id => path.basename(objects[objects[id].fileRef].path))

const [target] = findObjects('PBXNativeTarget')
const configurations = objects[target.buildConfigurationList].buildConfigurations.map(
  id => objects[id]
)

describe('Info.plist', () => {
  const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))

  it('cannot ask for the microphone or to save photos', () => {
    expect(usageKeys).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription'
    ])
  })

  it.each(usageKeys)('explains %s in a sentence', key => {
    expect(infoPlist[key]).toMatch(/^[A-Z].{30,}\.$/)
  })

  it('continues a trip and its speed alert in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'location'])
  })

  it('supports portrait first and both landscapes', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight'
    ])
  })

  it.each(['UIFileSharingEnabled', 'UISupportsDocumentBrowser'])(
    'does not expose the Documents directory through %s',
    key => {
      expect(infoPlist).not.toHaveProperty(key)
    }
  )

  it('is dark, with a status bar that React Native can hide', () => {
    expect(infoPlist).toMatchObject({
      UIUserInterfaceStyle: 'Dark',
      UIViewControllerBasedStatusBarAppearance: false
    })
  })

  it('names a scene delegate that the app defines', () => {
    const [{ UISceneDelegateClassName }] =
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication
    const className = UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '')
    expect(readText(`ios/Glowline/${className}.swift`)).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`
    )
  })

  it('names a launch colour and image that exist', () => {
    const { UIColorName, UIImageName } = infoPlist.UILaunchScreen
    expect(readdirSync(getProjectPath(ASSETS))).toEqual(
      expect.arrayContaining([`${UIColorName}.colorset`, `${UIImageName}.imageset`])
    )
  })

  it('registers the text fonts and the font that the icon pod bundles', () => {
    const iconFonts = readdirSync(
      getProjectPath('node_modules/@react-native-vector-icons/material-design-icons/fonts')
    )
    const textFonts = Object.values(fontPaths).map(fontPath => path.basename(fontPath))
    expect(infoPlist.UIAppFonts).toEqual([...textFonts, ...iconFonts])
  })
})

describe('iOS privacy manifest', () => {
  const privacyManifest = readPlist('ios/Glowline/PrivacyInfo.xcprivacy')

  it('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: []
    })
  })

  it.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
    'gives a reason for %s',
    category => {
      expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([expect.any(String)])
      })
    }
  )
})

describe('Xcode project', () => {
  it('names only files that exist, apart from those that CocoaPods generates', () => {
    const filePaths = findObjects('PBXFileReference')
      .filter(file => file.sourceTree === '<group>' && !file.path.includes('Pods-Glowline'))
      .map(file => `ios/${file.path}`)
    expect(filePaths.filter(hasFile)).toEqual(filePaths)
  })

  it.each(['project.pbxproj', 'xcshareddata/xcschemes/Glowline.xcscheme'])(
    'defines every object that %s refers to',
    filePath => {
      const objectIds = readText(`ios/Glowline.xcodeproj/${filePath}`).match(/\b[0-9A-F]{24}\b/g)
      expect(Object.keys(objects)).toEqual(expect.arrayContaining(objectIds))
    }
  )

  it('compiles every source file', () => {
    const sourceNames = readdirSync(getProjectPath('ios/Glowline')).filter(name =>
      /\.(swift|m)$/.test(name)
    )
    expect(listBuildPhaseFileNames('PBXSourcesBuildPhase').sort()).toEqual(sourceNames)
  })

  it.each(['alert.wav', 'Images.xcassets', 'PrivacyInfo.xcprivacy', ...Object.values(fontPaths)])(
    'bundles %s',
    filePath => {
      expect(listBuildPhaseFileNames('PBXResourcesBuildPhase')).toContain(path.basename(filePath))
    }
  )

  it.each(configurations)(
    'sets the identifier and bridging header in $name',
    ({ buildSettings }) => {
      expect(buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe('app.glowline')
      expect(readText(`ios/${buildSettings.SWIFT_OBJC_BRIDGING_HEADER}`)).toContain(
        '"Orientation.h"'
      )
    }
  )

  it.each(['AppIcon.appiconset', 'LaunchMark.imageset'])('has every image of %s', setName => {
    const fileNames = readJson(`${ASSETS}/${setName}/Contents.json`).images.map(
      image => image.filename
    )
    expect(readdirSync(getProjectPath(ASSETS, setName))).toEqual(['Contents.json', ...fileNames])
  })

  it.each([`withModuleName: "${appName}"`, 'Orientation.getOrientation()'])(
    'has an AppDelegate that contains %s',
    expectedCode => {
      expect(readText('ios/Glowline/AppDelegate.swift')).toContain(expectedCode)
    }
  )

  it.each(['pre_install', 'post_install'])(
    "runs Mapbox's %s hook only if it is linked",
    hookName => {
      expect(readText('ios/Podfile')).toContain(`$RNMapboxMaps&.${hookName}(installer)`)
    }
  )
})

describe('iOS version', () => {
  it('is set by a build phase that runs after Info.plist is processed', () => {
    expect(target.buildPhases.map(id => objects[id])).toContainEqual(
      expect.objectContaining({
        shellScript: expect.stringContaining('$SRCROOT/set-version.sh'),
        inputPaths: ['$(TARGET_BUILD_DIR)/$(INFOPLIST_PATH)']
      })
    )
  })

  it('comes from package.json', () => {
    const toolDirectory = mkdtempSync(path.join(tmpdir(), 'glowline-'))
    writeFileSync(path.join(toolDirectory, 'plutil'), '#!/bin/sh\necho "$@"', { mode: 0o755 })
    const output = execFileSync(getProjectPath('ios/set-version.sh'), {
      encoding: 'utf8',
      env: {
        PATH: toolDirectory,
        NODE_BINARY: process.execPath,
        SRCROOT: getProjectPath('ios'),
        TARGET_BUILD_DIR: 'build',
        INFOPLIST_PATH: 'Info.plist'
      }
    })
    rmSync(toolDirectory, { recursive: true })
    expect(output.trim().split('\n')).toEqual([
      `-replace CFBundleShortVersionString -string ${version} build/Info.plist`,
      `-replace CFBundleVersion -string ${version} build/Info.plist`
    ])
  })
})
