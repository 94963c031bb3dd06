export function createMapStandIn({ hasMapToken }) {
  let loadCount = 0
  let clearCount = 0
  return {
    isAvailable: hasMapToken,
    async load() {
      loadCount++
    },
    async clearCache() {
      clearCount++
    },
    controls: { getLoadCount: () => loadCount, getClearCount: () => clearCount }
  }
}
