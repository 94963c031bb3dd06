/** Orders `supportedKeys` as in `savedOrder`; those that it lacks follow in their own order. */
export function orderGaugeKeys(supportedKeys, savedOrder) {
  return [...new Set([...savedOrder, ...supportedKeys])].filter(key => supportedKeys.includes(key))
}

/** Returns the order to save with `key` at `index`. It keeps the keys of other cars' gauges. */
export function moveGaugeKey({ supportedKeys, savedOrder, key, index }) {
  const keys = orderGaugeKeys(supportedKeys, savedOrder).filter(otherKey => otherKey !== key)
  keys.splice(index, 0, key)
  return [...new Set([...keys, ...savedOrder])]
}
