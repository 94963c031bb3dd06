const COLUMNS = 'id, path, startedAt, durationS, sizeBytes, state, locked, lockReason, tripId'

const parseRow = row => ({ ...row, locked: row.locked === 1 })

export function createClipsRepository(database) {
  async function queryClips(clauses, params) {
    const rows = await database.execute(`SELECT ${COLUMNS} FROM clips ${clauses}`, params)
    return rows.map(parseRow)
  }

  return {
    /** Stores a null `tripId` if that trip has been deleted meanwhile. */
    async insertClip({ id, path, startedAt, durationS, sizeBytes, state, lockReason, tripId }) {
      await database.execute(
        `INSERT INTO clips (${COLUMNS})
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, (SELECT id FROM trips WHERE id = ?))
         ON CONFLICT (path) DO NOTHING`,
        [id, path, startedAt, durationS, sizeBytes, state, lockReason ? 1 : 0, lockReason, tripId]
      )
    },

    async updateFileDetails(id, { durationS, sizeBytes, state }) {
      await database.execute(
        'UPDATE clips SET durationS = ?, sizeBytes = ?, state = ? WHERE id = ?',
        [durationS, sizeBytes, state, id]
      )
    },

    /** Locks all of `ids` in one statement, or unlocks them if `lockReason` is null. */
    async setLockReason(ids, lockReason) {
      const placeholders = ids.map(() => '?').join(', ')
      await database.execute(
        `UPDATE clips SET locked = ?, lockReason = ? WHERE id IN (${placeholders})`,
        [lockReason ? 1 : 0, lockReason, ...ids]
      )
    },

    async deleteClip(id) {
      await database.execute('DELETE FROM clips WHERE id = ?', [id])
    },

    async getClip(id) {
      const [clip] = await queryClips('WHERE id = ?', [id])
      return clip ?? null
    },

    /** Locked clips first, and the newest first within each group. */
    listClips: limit => queryClips('ORDER BY locked DESC, sequence DESC LIMIT ?', [limit]),

    listOldestUnlockedClips: limit =>
      queryClips('WHERE locked = 0 ORDER BY sequence LIMIT ?', [limit]),

    listFileStates: () => database.execute('SELECT id, path, sizeBytes, state FROM clips'),

    async getUsage() {
      const [usage] = await database.execute(
        `SELECT TOTAL(sizeBytes) FILTER (WHERE locked = 0) AS loopBytes,
                TOTAL(sizeBytes) FILTER (WHERE locked = 1) AS lockedBytes
         FROM clips`
      )
      return usage
    }
  }
}
