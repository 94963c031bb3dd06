export * from './settingsSlice'
