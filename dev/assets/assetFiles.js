const ANDROID_RESOURCES = 'android/app/src/main/res'
const IOS_ASSETS = 'ios/Glowline/Images.xcassets'

const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }

// A launcher may mask all but the central 66 dp of an adaptive icon's 108 dp.
const ADAPTIVE_LAYER = { type: 'mipmap', sizeDp: 108, markRatio: 0.44 }

const ANDROID_ICONS = [
  { type: 'mipmap', name: 'ic_launcher', sizeDp: 48, markRatio: 0.68, cornerRatio: 0.22 },
  { ...ADAPTIVE_LAYER, name: 'ic_launcher_foreground' },
  { ...ADAPTIVE_LAYER, name: 'ic_launcher_monochrome', isMonochrome: true },
  { type: 'drawable', name: 'ic_notification', sizeDp: 24, markRatio: 0.88, isMonochrome: true }
]

/** Each entry has `path`, relative to the project, and the options of `createIconSvg`. */
export const ICON_FILES = [
  ...ANDROID_ICONS.flatMap(({ type, name, sizeDp, ...options }) =>
    Object.entries(ANDROID_DENSITY_SCALES).map(([density, scale]) => ({
      path: `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      sizePx: sizeDp * scale,
      ...options
    }))
  ),
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    sizePx: 1024,
    markRatio: 0.66,
    cornerRatio: 0
  },
  ...[2, 3].map(scale => ({
    path: `${IOS_ASSETS}/LaunchMark.imageset/mark@${scale}x.png`,
    sizePx: 160 * scale,
    markRatio: 0.6
  }))
]

export const ALERT_TONE_PATHS = [`${ANDROID_RESOURCES}/raw/alert.wav`, 'ios/Glowline/alert.wav']
