import * as v from 'valibot'

import { parseTypedNumber } from '../../tools/typedNumber'
import { roundToTenth } from './distances'

// Each schema takes the text of a form field. Its messages are keys under `garage.errors`.

export const FIELD_LIMITS = {
  maxTextLength: 60,
  maxDistance: 9999999,
  maxIntervalDays: 36500,
  minYear: 1950
}

const UNIT_SUFFIXES = { km: /(kms?|kilomet(re|er)s?)$/i, mi: /(mi|miles?)$/i }

export const textSchema = v.pipe(
  v.string(),
  v.transform(text => text.replace(/\s+/g, ' ').trim()),
  v.maxLength(FIELD_LIMITS.maxTextLength, 'tooLong')
)

/** Gives null for an empty field. */
const numberSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const { value, errorCode } = parseTypedNumber(dataset.value)
    if (!errorCode) return value
    if (errorCode === 'empty') return null
    addIssue({ message: errorCode })
    return NEVER
  })
)

/** Gives an integer from `min` to `max`, or null for an empty field. */
export function createIntegerSchema({ min, max }, message) {
  return v.pipe(
    numberSchema,
    v.nullable(
      v.pipe(v.number(), v.integer(message), v.minValue(min, message), v.maxValue(max, message))
    )
  )
}

/**
 * Gives a distance in `odoUnit`, or null for an empty field. A field shows a stored distance
 * rounded, so the rounded form of one of `storedDistances` gives that exact distance back.
 */
export function createDistanceSchema(odoUnit, storedDistances) {
  const hasNoUnit = text => !Object.values(UNIT_SUFFIXES).some(suffix => suffix.test(text))
  const restorePrecision = distance =>
    storedDistances.filter(Number.isFinite).find(stored => roundToTenth(stored) === distance) ??
    distance

  return v.pipe(
    v.string(),
    v.transform(text => text.trim().replace(UNIT_SUFFIXES[odoUnit], '')),
    v.check(hasNoUnit, `unitMismatch.${odoUnit}`),
    numberSchema,
    v.nullable(
      v.pipe(
        v.number(),
        v.maxValue(FIELD_LIMITS.maxDistance, 'distanceTooLarge'),
        v.check(distance => distance === roundToTenth(distance), 'tooManyDecimals'),
        v.transform(restorePrecision)
      )
    )
  )
}

export function createOdometerSchema(odoUnit, storedDistances) {
  return v.pipe(createDistanceSchema(odoUnit, storedDistances), v.number('odometerRequired'))
}

export function createServiceDateSchema(maxDay) {
  return v.pipe(v.string(), v.maxValue(maxDay, 'futureDate'))
}
