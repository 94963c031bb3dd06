export const tripsModule = { reducers: {}, initialize: () => () => {} }
