import fs from 'node:fs'
import path from 'node:path'

import { i18n } from '.'

const SOURCE_DIRECTORY = path.join(__dirname, '..')
const COMMENT_LINE = /^\s*(\/\/|\/?\*).*$/gm
// The form schemas supply the last two segments of these keys as one value.
const NESTED_ERROR_KEYS = /^garage\.errors\.unitMismatch\./
const translations = i18n.getResourceBundle('en', 'translation')

function listKeys(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? prefix + name.replace(/_(one|other)$/, '')
      : listKeys(value, `${prefix}${name}.`)
  )
}

/** Returns a pattern for each key in the source. A `${…}` in a key matches one of its segments. */
function listKeyPatterns() {
  const keyLiteral = new RegExp(`(['\`])((?:${Object.keys(translations).join('|')})\\..+?)\\1`, 'g')
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /(?<!\.spec)\.jsx?$/.test(fileName))
    .map(fileName => fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap(source => [...source.replace(COMMENT_LINE, '').matchAll(keyLiteral)])
    .map(match => match[2].replace(/\$\{.+?\}/g, '\\w+').replaceAll('.', '\\.'))
    .map(pattern => new RegExp(`^${pattern}$`))
}

const keys = listKeys(translations)
const keyPatterns = [...listKeyPatterns(), NESTED_ERROR_KEYS]

it('has a string for every key in the source', () => {
  expect(keyPatterns.filter(pattern => !keys.some(key => pattern.test(key)))).toEqual([])
})

it('has no string that the source does not use', () => {
  expect(keys.filter(key => !keyPatterns.some(pattern => pattern.test(key)))).toEqual([])
})
