import fc from 'fast-check'

import { moveGaugeKey, orderGaugeKeys } from '.'

const KEYS = ['rpm', 'speed', 'boost', 'throttle']

it('orders exactly the supported gauges, whatever was saved', () => {
  const savedOrders = fc.array(fc.constantFrom(...KEYS, 'obsoleteKey'))
  fc.assert(
    fc.property(fc.subarray(KEYS), savedOrders, (supportedKeys, savedOrder) => {
      expect(orderGaugeKeys(supportedKeys, savedOrder).sort()).toEqual([...supportedKeys].sort())
    }),
    { seed: 1 }
  )
})

it('moves a gauge down', () => {
  const move = { supportedKeys: KEYS, savedOrder: [], key: 'rpm', index: 1 }
  expect(moveGaugeKey(move)).toEqual(['speed', 'rpm', 'boost', 'throttle'])
})

it('keeps the saved gauges that this car lacks', () => {
  const move = { supportedKeys: ['rpm', 'speed'], savedOrder: ['boost'], key: 'speed', index: 0 }
  expect(moveGaugeKey(move)).toEqual(['speed', 'rpm', 'boost'])
})
