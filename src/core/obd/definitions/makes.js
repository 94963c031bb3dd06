// Sister makes share one list of definitions. A common owner (Opel and GM, Mini and BMW, Hyundai
// and Kia) does not guarantee common meanings, so those makes are absent.
const MAKE_NAMES_BY_FAMILY = {
  bmw: ['BMW'],
  chrysler: ['Chrysler', 'Dodge', 'Jeep', 'Plymouth', 'Ram'],
  ford: ['Ford', 'Lincoln', 'Mercury'],
  geo: ['Geo'],
  gm: ['Buick', 'Cadillac', 'Chevrolet', 'GM', 'GMC', 'Oldsmobile', 'Pontiac', 'Saturn'],
  honda: ['Acura', 'Honda'],
  jaguar: ['Jaguar'],
  kia: ['Kia'],
  mazda: ['Mazda'],
  mercedes: ['Mercedes-Benz'],
  mitsubishi: ['Mitsubishi'],
  nissan: ['Infiniti', 'Nissan'],
  subaru: ['Subaru'],
  suzuki: ['Suzuki'],
  toyota: ['Lexus', 'Toyota'],
  volkswagen: ['Audi', 'Seat', 'Škoda', 'Volkswagen']
}

const ALIASES_BY_MAKE_NAME = {
  Chevrolet: ['Chev', 'Chevy'],
  GM: ['General Motors'],
  Infiniti: ['Infinity'],
  Jaguar: ['Jag'],
  // "Merc" is absent: it means Mercedes-Benz in Britain and Mercury in America.
  'Mercedes-Benz': ['Benz', 'Mercedes'],
  Volkswagen: ['Volkswagon', 'VW']
}

const MAKES = Object.entries(MAKE_NAMES_BY_FAMILY).flatMap(([family, names]) =>
  names.map(name => ({ name, family }))
)

/** Splits `text` into lower-case words without accents, digits or punctuation. */
function splitWords(text) {
  const unaccentedText = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '')
  return unaccentedText.toLowerCase().match(/[a-z]+/g) ?? []
}

function getMakeKey(name) {
  return splitWords(name).join('')
}

const MAKES_BY_KEY = new Map(
  MAKES.flatMap(make => {
    const spellings = [make.name, ...(ALIASES_BY_MAKE_NAME[make.name] ?? [])]
    return spellings.map(spelling => [getMakeKey(spelling), make])
  })
)

export const MAKE_NAMES = MAKES.map(make => make.name).sort((first, second) =>
  getMakeKey(first) < getMakeKey(second) ? -1 : 1
)

/**
 * Returns `{name, family}` of the make that the leading words of `makeText` spell ("vw",
 * "Mercedes Benz", "Ford Focus"), or null if that make has no definitions.
 */
export function findMake(makeText) {
  let key = ''
  let longestMatch = null
  for (const word of splitWords(makeText ?? '')) {
    key += word
    longestMatch = MAKES_BY_KEY.get(key) ?? longestMatch
  }
  return longestMatch
}
