export function createCameraStandIn() {
  return { controls: {} }
}
