export const garageModule = { reducers: {}, initialize: () => () => {} }
