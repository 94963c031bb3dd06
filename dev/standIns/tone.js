import { createObservable } from './observable'

export function createToneStandIn() {
  const playCount = createObservable(0)
  return {
    playAlert: async () => playCount.setValue(playCount.getValue() + 1),
    controls: { playCount }
  }
}
