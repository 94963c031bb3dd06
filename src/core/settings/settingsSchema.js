import * as v from 'valibot'

export const SPEED_LIMIT_RANGE = { min: 10, max: 200 }
export const INTENSITY_RANGE = { min: 0, max: 1 }
export const LOOP_BUDGET_MB_RANGE = { min: 500, max: 64000 }
// Ordinary driving reaches 1.7 g, so a threshold under 2 would lock clips at every pothole.
export const IMPACT_G_RANGE = { min: 2, max: 4 }

export const GLOW_COLORS = {
  cyan: '#22E4FF',
  green: '#3DFF8A',
  white: '#F2F7FA',
  blue: '#5AA9FF',
  amber: '#FFB020',
  red: '#FF4B4B'
}

// Regions whose road signs are in miles per hour.
const MPH_REGION_CODES =
  'US GB AG AI AS BS BZ DM FK GD GG GU IM JE KN KY LC LR MH MP MS PR SH TC VC VG VI'.split(' ')

const DEFAULT_SPEED_LIMITS = { kmh: 120, mph: 70 }

const createRangeSchema = ({ min, max }) => v.pipe(v.number(), v.minValue(min), v.maxValue(max))
const createIntegerSchema = range => v.pipe(createRangeSchema(range), v.integer())

/** Returns complete settings: each missing or invalid value of `stored` takes its own default. */
export function parseSettings(stored, regionCode) {
  const defaultSpeedUnit = MPH_REGION_CODES.includes(regionCode) ? 'mph' : 'kmh'
  const speedUnitSchema = v.fallback(v.picklist(['kmh', 'mph']), defaultSpeedUnit)
  const speedUnit = v.parse(speedUnitSchema, stored.speedUnit)

  const schema = v.object({
    speedUnit: speedUnitSchema,
    speedLimit: v.fallback(createIntegerSchema(SPEED_LIMIT_RANGE), DEFAULT_SPEED_LIMITS[speedUnit]),
    alertOn: v.fallback(v.boolean(), true),
    glowColor: v.fallback(v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i)), GLOW_COLORS.cyan),
    intensity: v.fallback(createRangeSchema(INTENSITY_RANGE), 1),
    nightDim: v.fallback(v.boolean(), false),
    mirror: v.fallback(v.boolean(), false),
    rotate180: v.fallback(v.boolean(), false),
    loopBudgetMB: v.fallback(createIntegerSchema(LOOP_BUDGET_MB_RANGE), 2000),
    impactG: v.fallback(createRangeSchema(IMPACT_G_RANGE), 2.5),
    lastAdapterId: v.fallback(v.nullable(v.string()), null),
    lastAdapterName: v.fallback(v.nullable(v.string()), null),
    gaugeOrder: v.fallback(v.array(v.string()), []),
    mapConsent: v.fallback(v.picklist(['unasked', 'granted', 'declined']), 'unasked'),
    hasMapCache: v.fallback(v.boolean(), false)
  })
  return v.parse(schema, stored)
}
