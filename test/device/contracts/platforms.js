import { Platform } from 'react-native'

const DEFAULT_VERSIONS = { android: 36, ios: '26.0' }

/** Makes `Platform` report `platform`. `version` is an API level on Android and a string on iOS. */
export function setPlatform(platform, version = DEFAULT_VERSIONS[platform]) {
  Platform.OS = platform
  Platform.select = options => options[[platform, 'native', 'default'].find(key => key in options)]
  Object.defineProperty(Platform, 'Version', { configurable: true, value: version })
}

/** Declares a suite whose tests run on `platform`, `android` or `ios`. */
export function describeOnPlatform(platform, title, declareTests) {
  describe(`${title} on ${platform}`, () => {
    beforeEach(() => setPlatform(platform))
    declareTests(platform)
  })
}

export function describeOnEachPlatform(title, declareTests) {
  describeOnPlatform('android', title, declareTests)
  describeOnPlatform('ios', title, declareTests)
}
