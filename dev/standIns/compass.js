export function createCompassStandIn() {
  return { controls: {} }
}
