// Replaces every library that has native code with its fake. Import it before index.js.
jest.mock('@notifee/react-native', () => require('./fakes/notifee'))
jest.mock('@op-engineering/op-sqlite', () => require('./fakes/opSqlite'))
jest.mock('@react-native-async-storage/async-storage', () => require('./fakes/asyncStorage'))
jest.mock(
  '@react-native-community/datetimepicker',
  () => require('./fakes/dateTimePicker').DateTimePickerFake
)
jest.mock('@react-native-community/geolocation', () => require('./fakes/geolocation'))
jest.mock('@react-native-community/netinfo', () => require('./fakes/netInfo'))
jest.mock('@rnmapbox/maps', () => require('./fakes/mapbox'))
jest.mock('@sayem314/react-native-keep-awake', () => require('./fakes/keepAwake'))
jest.mock('react-native-ble-plx', () => require('./fakes/blePlx'))
jest.mock('react-native-config', () => require('./fakes/config'))
jest.mock('react-native-device-info', () => ({
  ...require('./fakes/deviceInfo'),
  ...require('./fakes/geolocation').deviceInfoLocationFunctions
}))
jest.mock('react-native-edge-to-edge', () => require('./fakes/edgeToEdge'))
jest.mock('react-native-fs', () => require('./fakes/fs'))
jest.mock('react-native-localize', () => require('./fakes/localize'))
jest.mock('react-native-orientation-locker', () => require('./fakes/orientationLocker'))
jest.mock('react-native-sensors', () => require('./fakes/sensors'))
jest.mock('react-native-share', () => require('./fakes/share'))
jest.mock('react-native-sound', () => require('./fakes/sound'))
jest.mock('react-native-video', () => require('./fakes/video'))
jest.mock('react-native-vision-camera', () => require('./fakes/visionCamera'))

// Hermes lacks these.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter'
]) {
  delete Intl[name]
}
