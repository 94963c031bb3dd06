export const dashcamModule = { reducers: {}, initialize: () => () => {} }
