import { CodedError } from '../../src/tools/codedError'

export function createMapStandIn({ hasMapToken }) {
  let loadCount = 0
  let clearCount = 0
  return {
    isAvailable: hasMapToken,
    async load() {
      if (!hasMapToken) throw new CodedError('MAP_UNAVAILABLE', 'hasMapToken is false')
      loadCount++
    },
    async clearCache() {
      clearCount++
    },
    controls: { getLoadCount: () => loadCount, getClearCount: () => clearCount }
  }
}
