import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { XMLParser } from 'fast-xml-parser'
import plist from 'plist'

export const getProjectPath = (...segments) => path.resolve(__dirname, '../..', ...segments)

export const hasFile = filePath => existsSync(getProjectPath(filePath))

export const readBytes = filePath => readFileSync(getProjectPath(filePath))

export const readText = filePath => readBytes(filePath).toString()

export const readJson = filePath => JSON.parse(readText(filePath))

export const readPlist = filePath => plist.parse(readText(filePath))

/** Every element becomes an array, and attributes keep their prefix, as in `android:name`. */
export function readXml(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (name, elementPath, isLeaf, isAttribute) => !isAttribute
  })
  return parser.parse(readText(filePath), { allowBooleanAttributes: false })
}
