import { readdirSync } from 'node:fs'
import path from 'node:path'

import { name as appName } from '../../app.json'
import { APP_MANIFEST_PATH, readPermissions } from './androidManifest'
import { getProjectPath, hasFile, readJson, readText, readXml } from './projectFiles'

const RESOURCES = 'android/app/src/main/res'
const SOURCES = 'android/app/src/main/java/app/glowline'

const [manifest] = readXml(APP_MANIFEST_PATH).manifest
const [application] = manifest.application
const [activity] = application.activity
const permissions = readPermissions(APP_MANIFEST_PATH)
const appGradle = readText('android/app/build.gradle')
const resourcePaths = readdirSync(getProjectPath(RESOURCES), { recursive: true }).filter(
  path.extname
)

const findPermission = shortName =>
  manifest['uses-permission'].find(element => element['android:name'].endsWith(`.${shortName}`))

/** Returns a reference, such as `@color/app_accent`, for each resource that the file defines. */
function listDefinedResources(resourcePath) {
  const [type] = path.dirname(resourcePath).split('-')
  if (type !== 'values') return [`@${type}/${path.parse(resourcePath).name}`]
  const [values] = readXml(`${RESOURCES}/${resourcePath}`).resources
  return ['color', 'string', 'style'].flatMap(valueType =>
    (values[valueType] ?? []).map(element => `@${valueType}/${element.name}`)
  )
}

describe('Android permissions', () => {
  it('declares only those that a feature uses', () => {
    expect([...permissions.declared].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CAMERA',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS'
    ])
  })

  it.each([
    'BIND_GET_INSTALL_REFERRER_SERVICE',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'WRITE_EXTERNAL_STORAGE'
  ])('removes %s from the merged manifest', shortName => {
    expect(permissions.removed).toContain(shortName)
  })

  it('keeps precise location on every API level', () => {
    expect(findPermission('ACCESS_FINE_LOCATION')['android:maxSdkVersion']).toBeUndefined()
  })

  it('does not derive a location from Bluetooth scans', () => {
    expect(findPermission('BLUETOOTH_SCAN')['android:usesPermissionFlags']).toBe('neverForLocation')
  })

  it('removes INTERNET from a release that has no Mapbox token', () => {
    const [, overlayPath] = appGradle.match(
      /if \(!hasMapboxToken\) \{\s+sourceSets\.release\.manifest\.srcFile\("(.+)"\)/
    )
    expect(readPermissions(`android/app/${overlayPath}`).removed).toEqual(['INTERNET'])
  })

  it('requires no hardware', () => {
    const requiredValues = manifest['uses-feature'].map(feature => feature['android:required'])
    expect(new Set(requiredValues)).toEqual(new Set(['false']))
  })
})

describe('Android privacy', () => {
  it('turns backup off', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules'
    })
  })

  it.each(['cloud-backup', 'device-transfer'])('excludes all storage from %s', sectionName => {
    const [rules] = readXml(`${RESOURCES}/xml/data_extraction_rules.xml`)['data-extraction-rules']
    const expectedRules = ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
      domain,
      path: '.'
    }))
    expect(rules[sectionName]).toEqual([{ exclude: expect.arrayContaining(expectedRules) }])
  })

  it('lets the share provider reach clips and reports only', () => {
    const libraryManifest = readText(
      'node_modules/react-native-share/android/src/main/AndroidManifest.xml'
    )
    const [, resourceName] = libraryManifest.match(/"@xml\/(\w+)"/)
    expect(readXml(`${RESOURCES}/xml/${resourceName}.xml`).paths).toEqual([
      {
        'files-path': [
          { name: 'clips', path: 'clips/' },
          { name: 'reports', path: 'reports/' }
        ]
      }
    ])
  })

  it('does not link the install referrer', () => {
    expect(appGradle).toContain('exclude group: "com.android.installreferrer"')
  })
})

describe('Android components', () => {
  it("replaces the type of Notifee's service", () => {
    expect(application.service).toMatchObject([
      {
        'android:name': 'app.notifee.core.ForegroundService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'camera|location',
        'tools:replace': 'android:foregroundServiceType'
      }
    ])
  })

  it.each([application['android:name'], activity['android:name']])('has a source for %s', name => {
    expect(hasFile(`${SOURCES}/${name.slice(1)}.kt`)).toBe(true)
  })

  it('launches in portrait and is not recreated when the HUD rotates', () => {
    expect(activity['android:screenOrientation']).toBe('portrait')
    expect(activity['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize'])
    )
  })

  it('keeps the activity, and so the camera, when Back leaves the app', () => {
    expect(readText(`${SOURCES}/MainActivity.kt`)).toMatch(
      /override fun invokeDefaultOnBackPressed\(\) \{\s+moveTaskToBack\(true\)\s+\}/
    )
  })

  it.each([
    ['MainActivity', `getMainComponentName(): String = "${appName}"`],
    ['MainActivity', 'fragmentFactory = RNScreensFragmentFactory()'],
    ['MainActivity', 'Intent("onConfigurationChanged").setPackage(packageName)'],
    ['MainApplication', 'registerActivityLifecycleCallbacks(OrientationActivityLifecycle'],
    ['MainApplication', 'add(MonotonicClockPackage())']
  ])('%s contains %s', (className, expectedCode) => {
    expect(readText(`${SOURCES}/${className}.kt`)).toContain(expectedCode)
  })
})

describe('Android resources', () => {
  const definedResources = resourcePaths.flatMap(listDefinedResources)

  it('defines every resource that the manifest or another resource names', () => {
    const xmlPaths = resourcePaths
      .filter(name => name.endsWith('.xml'))
      .map(name => `${RESOURCES}/${name}`)
    const references = [APP_MANIFEST_PATH, ...xmlPaths]
      .map(readText)
      .join()
      .match(/@\w+\/\w+/g)
    expect(definedResources).toEqual(expect.arrayContaining(references))
  })

  it('defines the icon that the notification names', () => {
    const [, iconName] = readText('src/device/backgroundService.js').match(/smallIcon: '(\w+)'/)
    expect(definedResources).toContain(`@drawable/${iconName}`)
  })

  it("inherits react-native-edge-to-edge's theme", () => {
    expect(readXml(`${RESOURCES}/values/styles.xml`).resources[0].style).toContainEqual(
      expect.objectContaining({ name: 'AppTheme', parent: 'Theme.EdgeToEdge' })
    )
  })
})

describe('Android build', () => {
  it('has no version of its own', () => {
    expect(appGradle).not.toMatch(/version(Code|Name)[ =]+["'\d]/)
  })

  it('never names the debug key', () => {
    expect(appGradle).not.toMatch(/signingConfigs\.debug|debug\.keystore/)
  })

  it.each(['storePassword', 'keyAlias', 'keyPassword'])('reads %s from the environment', name => {
    expect(appGradle).toContain(`${name} = System.getenv(`)
  })

  it('patches the system partition out of the free space', () => {
    const { version } = readJson('node_modules/react-native-device-info/package.json')
    const patch = readText(`patches/react-native-device-info+${version}.patch`)
    expect(patch).toMatch(/^- +return rootFree \+ dataFree;\n\+ +return dataFree;$/m)
  })

  it('names only existing paths outside android/', () => {
    const scripts = [
      appGradle,
      readText('android/build.gradle'),
      readText('android/settings.gradle')
    ]
    const namedPaths = scripts.join().match(/(?<="\.\.\/)[^"]+/g)
    expect(namedPaths.filter(hasFile)).toEqual(namedPaths)
  })
})
