import fc from 'fast-check'

import { findMake, MAKE_NAMES } from './makes'

describe('findMake', () => {
  it.each([
    ['vw', 'Volkswagen'],
    ['V.W.', 'Volkswagen'],
    [' Chevy', 'Chevrolet'],
    ['Mercedes-Benz', 'Mercedes-Benz'],
    ['mercedes benz', 'Mercedes-Benz'],
    ['MercedesBenz', 'Mercedes-Benz'],
    ['Škoda', 'Škoda'],
    ['S\u030Ckoda', 'Škoda'],
    ['SKODA', 'Škoda'],
    ['General Motors', 'GM'],
    ['G.M.C.', 'GMC'],
    ['Ford Focus', 'Ford'],
    ['2004 Honda Civic', 'Honda'],
    ['Dodge Ram', 'Dodge']
  ])('matches %j to %s', (makeText, expectedName) => {
    expect(findMake(makeText).name).toBe(expectedName)
  })

  it.each([
    ['Lincoln', 'ford'],
    ['Pontiac', 'gm'],
    ['Audi', 'volkswagen'],
    ['Acura', 'honda'],
    ['Lexus', 'toyota'],
    ['Infiniti', 'nissan'],
    ['Ram', 'chrysler']
  ])('assigns %s to the %s family', (name, family) => {
    expect(findMake(name)).toEqual({ name, family })
  })

  it.each([null, undefined, '', '  '])('returns null for the missing make %j', makeText => {
    expect(findMake(makeText)).toBeNull()
  })

  it.each(['Hyundai', 'Opel', 'Mini', 'Volvo'])('returns null for %s', makeText => {
    expect(findMake(makeText)).toBeNull()
  })

  it.each(['Merc', 'Rambler', 'Bedford', 'Fordson'])('does not match a part of %s', makeText => {
    expect(findMake(makeText)).toBeNull()
  })

  it.each(['constructor', '__proto__', 'toString'])('ignores the object key %s', makeText => {
    expect(findMake(makeText)).toBeNull()
  })

  it('returns null or a listed make for any text', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), makeText => {
      expect([undefined, ...MAKE_NAMES]).toContain(findMake(makeText)?.name)
    })
    fc.assert(property, { seed: 1 })
  })
})

describe('MAKE_NAMES', () => {
  it('is in alphabetical order, ignoring accents and case', () => {
    expect(MAKE_NAMES).toEqual([...MAKE_NAMES].sort(new Intl.Collator('en').compare))
  })

  it('holds names that findMake matches to themselves', () => {
    expect(MAKE_NAMES.map(name => findMake(name).name)).toEqual(MAKE_NAMES)
  })
})
