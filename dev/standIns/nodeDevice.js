import initSqlJs from 'sql.js/dist/sql-wasm.js'

import { createStandInDevice } from '.'

/** The stand-in device for tests and command-line tools. Its clock moves only on `advance`. */
export async function createNodeDevice(options) {
  return createStandInDevice({ sqlJs: await initSqlJs(), ...options })
}
