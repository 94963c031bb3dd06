import { readXml } from './projectFiles'

export const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml'

/** Returns the short names of the permissions that a manifest declares and removes. */
export function readPermissions(manifestPath) {
  const elements = readXml(manifestPath).manifest[0]['uses-permission'] ?? []
  const getShortName = element => element['android:name'].split('.').at(-1)
  const isRemoved = element => element['tools:node'] === 'remove'
  return {
    declared: elements.filter(element => !isRemoved(element)).map(getShortName),
    removed: elements.filter(isRemoved).map(getShortName)
  }
}
