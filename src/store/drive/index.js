export const driveModule = { reducers: {}, initialize: () => () => {} }
