/** `createSql` returns a driver with no database file. */
export function declareSqlContract(createSql) {
  let sql
  let connection

  beforeEach(async () => {
    sql = await createSql()
    connection = await sql.open()
    await connection.execute('CREATE TABLE items (value UNIQUE)')
  })

  it.each(["O'Brien", 1.5, 1800000000000, null])('binds and reads back %p', async value => {
    await connection.execute('INSERT INTO items VALUES (?)', [value])
    expect(await connection.execute('SELECT value FROM items')).toEqual([{ value }])
  })

  it('gives no rows for a write', async () => {
    expect(await connection.execute('INSERT INTO items VALUES (1)')).toEqual([])
  })

  it('rejects a statement that fails', async () => {
    await expect(connection.execute('INSERT INTO items VALUES (1), (1)')).rejects.toThrow('UNIQUE')
  })

  it('keeps rows for the next connection', async () => {
    await connection.execute('INSERT INTO items VALUES (1)')
    await connection.close()
    const nextConnection = await sql.open()
    expect(await nextConnection.execute('SELECT value FROM items')).toEqual([{ value: 1 }])
  })

  it('opens an empty database after deleteDatabase', async () => {
    await connection.close()
    await sql.deleteDatabase()
    const nextConnection = await sql.open()
    expect(await nextConnection.execute('SELECT name FROM sqlite_schema')).toEqual([])
  })
}
