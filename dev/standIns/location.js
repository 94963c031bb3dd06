export function createLocationStandIn() {
  return { controls: {} }
}
