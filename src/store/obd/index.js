export const obdModule = { reducers: {}, initialize: () => () => {} }
