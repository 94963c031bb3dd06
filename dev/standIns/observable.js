import { createEmitter } from '../../src/tools/emitter'

/** A value whose changes the control panel and tests can follow. */
export function createObservable(initialValue) {
  const { subscribe, emit, getListenerCount } = createEmitter()
  let value = initialValue
  return {
    subscribe,
    getListenerCount,
    getValue: () => value,
    setValue(newValue) {
      if (newValue === value) return
      value = newValue
      emit(value)
    }
  }
}
