export function createRoadVideoSource() {
  return undefined
}
