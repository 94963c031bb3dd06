import { createAlertToneWav } from '../../dev/assets/alertTone'
import { ALERT_TONE_PATHS, ICON_FILES } from '../../dev/assets/assetFiles'
import fontPaths from '../../assets/fonts.json'
import { readBytes, readText } from './projectFiles'

const POSTSCRIPT_NAME_ID = 6
const WINDOWS_PLATFORM_ID = 3
const PNG_COLOR_TYPE_RGB = 2

/** Reads the `name` table of a TrueType font. */
function readPostScriptName(font) {
  const table = font.subarray(font.readUInt32BE(font.indexOf('name') + 8))
  const records = Array.from({ length: table.readUInt16BE(2) }, (_, index) =>
    table.subarray(6 + 12 * index)
  )
  const record = records.find(
    candidate =>
      candidate.readUInt16BE(0) === WINDOWS_PLATFORM_ID &&
      candidate.readUInt16BE(6) === POSTSCRIPT_NAME_ID
  )
  const offset = table.readUInt16BE(4) + record.readUInt16BE(10)
  return new TextDecoder('utf-16be').decode(table.subarray(offset, offset + record.readUInt16BE(8)))
}

function readPngHeader(filePath) {
  const png = readBytes(filePath)
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] }
}

describe('fonts', () => {
  it.each(Object.entries(fontPaths))('%s is the PostScript name of its file', (name, fontPath) => {
    expect(readPostScriptName(readBytes(`node_modules/${fontPath}`))).toBe(name)
  })

  it('are the families that the theme names', () => {
    const [familyBlock] = readText('src/styles/theme.js').match(/FONT_FAMILIES = \{[^}]+/)
    expect(familyBlock.match(/\w+-\w+/g)).toEqual(Object.keys(fontPaths))
  })
})

describe('icons', () => {
  it.each(ICON_FILES)('$path is $sizePx pixels square', ({ path, sizePx }) => {
    expect(readPngHeader(path)).toMatchObject({ width: sizePx, height: sizePx })
  })

  it('has no alpha channel for the App Store', () => {
    const { path } = ICON_FILES.find(icon => icon.path.includes('AppIcon'))
    expect(readPngHeader(path).colorType).toBe(PNG_COLOR_TYPE_RGB)
  })
})

describe('alert tone', () => {
  it.each(ALERT_TONE_PATHS)('%s equals a fresh build', tonePath => {
    expect(readBytes(tonePath).equals(createAlertToneWav())).toBe(true)
  })
})
