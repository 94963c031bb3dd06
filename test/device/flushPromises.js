import { setImmediate } from 'node:timers/promises'

/** Resolves after every pending promise callback has run, also under Jest's fake timers. */
export function flushPromises() {
  return setImmediate()
}
