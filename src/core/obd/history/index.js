export * from './codeChanges'
export * from './filing'
export * from './scanRecord'
