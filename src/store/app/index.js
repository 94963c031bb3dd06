export * from './actions/lifecycle'
export * from './appSlice'
