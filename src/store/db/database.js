import { CodedError } from '../../tools/codedError'
import { createSerialQueue } from '../../tools/serialQueue'
import { MIGRATIONS } from './migrations'

// secure_delete overwrites deleted rows, so a deleted trip's positions do not stay in free pages.
const CONNECTION_PRAGMAS = ['journal_mode = WAL', 'foreign_keys = ON', 'secure_delete = ON']

async function runTransaction(connection, runStatements) {
  await connection.execute('BEGIN IMMEDIATE')
  try {
    const result = await runStatements(connection)
    await connection.execute('COMMIT')
    return result
  } catch (error) {
    // After some errors, such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails.
    await connection.execute('ROLLBACK').catch(() => {})
    throw error
  }
}

async function prepareConnection(connection) {
  const [{ user_version: storedVersion }] = await connection.execute('PRAGMA user_version')
  if (storedVersion > MIGRATIONS.length) {
    const message = `user_version ${storedVersion} is above the supported ${MIGRATIONS.length}`
    throw new CodedError('DATABASE_TOO_NEW', message)
  }
  for (const pragma of CONNECTION_PRAGMAS) await connection.execute(`PRAGMA ${pragma}`)

  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version++) {
    await runTransaction(connection, async () => {
      for (const statement of MIGRATIONS[version - 1]) await connection.execute(statement)
      await connection.execute(`PRAGMA user_version = ${version}`)
    })
  }
}

/**
 * The app's one SQLite connection. Calls run one at a time, so no statement can land inside another
 * caller's transaction. Within `transaction`, use the callback's argument, never this object.
 */
export function createDatabase(driver) {
  const enqueue = createSerialQueue()
  let connection = null

  function getConnection() {
    if (!connection) throw new CodedError('DATABASE_CLOSED', 'The database is not open')
    return connection
  }

  async function closeConnection() {
    const closingConnection = connection
    connection = null
    await closingConnection?.close()
  }

  async function openConnection() {
    if (connection) return
    connection = await driver.open()
    try {
      await prepareConnection(connection)
    } catch (error) {
      await closeConnection()
      throw error
    }
  }

  return {
    open: () => enqueue(openConnection),
    close: () => enqueue(closeConnection),
    execute: (sql, params) => enqueue(() => getConnection().execute(sql, params)),
    transaction: runStatements => enqueue(() => runTransaction(getConnection(), runStatements))
  }
}
