export function createMotionStandIn() {
  return { controls: {} }
}
