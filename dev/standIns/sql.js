const WRITE_STATEMENT =
  /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP|COMMIT|PRAGMA user_version =)/i
const TRANSACTION_STATEMENT = /^(BEGIN|COMMIT|ROLLBACK)\b/
const CONNECTION_PRAGMA = /^PRAGMA (foreign_keys|secure_delete) =/

function readRows(database, sql, params) {
  const statement = database.prepare(sql, params)
  try {
    const columnNames = statement.getColumnNames()
    const rows = []
    while (statement.step()) {
      const values = statement.get()
      const row = {}
      columnNames.forEach((name, index) => (row[name] = values[index]))
      rows.push(row)
    }
    return rows
  } finally {
    statement.free()
  }
}

/** Real SQLite, through sql.js. `sqlJs` is the initialised module. */
export function createSqlStandIn({ sqlJs, disk, writeGate }) {
  async function open() {
    // A killed process leaves its transaction open; SQLite discards it at the next open.
    disk.abortTransaction()
    let committedBytes = disk.readDatabase()
    const database = new sqlJs.Database(committedBytes)
    const pragmas = []
    let isInTransaction = false
    let isModified = false

    function readCommittedBytes() {
      // Exporting reopens the database, which would end a transaction and resets the pragmas.
      if (isModified && !isInTransaction) {
        committedBytes = database.export()
        pragmas.forEach(pragma => database.run(pragma))
        isModified = false
      }
      return committedBytes
    }

    disk.readDatabase = readCommittedBytes
    disk.abortTransaction = () => {
      if (isInTransaction) database.run('ROLLBACK')
      isInTransaction = false
    }

    return {
      async execute(sql, params = []) {
        const isWrite = WRITE_STATEMENT.test(sql)
        if (isWrite) await writeGate.admitWrite()
        const rows = readRows(database, sql, params)
        isModified ||= isWrite
        if (CONNECTION_PRAGMA.test(sql)) pragmas.push(sql)
        if (TRANSACTION_STATEMENT.test(sql)) isInTransaction = sql.startsWith('BEGIN')
        if (isWrite && !isInTransaction) disk.changes.emit()
        return rows
      },

      async close() {
        readCommittedBytes()
        database.close()
      }
    }
  }

  return {
    open,

    async deleteDatabase() {
      await writeGate.admitWrite({ needsSpace: false })
      disk.readDatabase = () => null
      disk.changes.emit()
    }
  }
}
