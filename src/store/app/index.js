export * from './actions/lifecycle'
export * from './actions/screenMode'
export * from './appSlice'
