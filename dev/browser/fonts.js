import barlowRegularUrl from '@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf'
import barlowSemiBoldUrl from '@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf'
import oxaniumSemiBoldUrl from '@expo-google-fonts/oxanium/600SemiBold/Oxanium_600SemiBold.ttf'
import oxaniumExtraBoldUrl from '@expo-google-fonts/oxanium/800ExtraBold/Oxanium_800ExtraBold.ttf'
import iconsUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'

const FONT_URLS = {
  'Barlow-Regular': barlowRegularUrl,
  'Barlow-SemiBold': barlowSemiBoldUrl,
  'Oxanium-SemiBold': oxaniumSemiBoldUrl,
  'Oxanium-ExtraBold': oxaniumExtraBoldUrl,
  MaterialDesignIcons: iconsUrl
}

export function loadFonts() {
  return Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) =>
      document.fonts.add(await new FontFace(family, `url("${url}")`).load())
    )
  )
}
