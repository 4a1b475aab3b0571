import { Directory } from 'expo-file-system'
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite'

const DATABASE_NAME = 'kinleaf.db'

export const database = {
  /**
   * @param {string} hexKey 64 hex digits. A raw key skips SQLCipher's slow passphrase derivation.
   * @returns {Promise<import('../storage/database.js').Connection>}
   */
  async open (hexKey) {
    // With the default, closing a database that has FTS5 tables finalises their statements twice and crashes.
    const connection = await openDatabaseAsync(DATABASE_NAME, { finalizeUnusedStatementsBeforeClosing: false })
    await connection.execAsync(`PRAGMA key = "x'${hexKey}'"`)
    if (!(await connection.getFirstAsync('PRAGMA cipher_version'))?.cipher_version) {
      await connection.closeAsync()
      throw new Error('PRAGMA cipher_version is empty: expo-sqlite was built without useSQLCipher')
    }
    // SQLCipher does not encrypt temporary files, so they stay in memory.
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA temp_store = MEMORY')
    return {
      exec: (sql) => connection.execAsync(sql),
      all: (sql, parameters) => connection.getAllAsync(sql, parameters),
      close: () => connection.closeAsync()
    }
  },

  /** Deletes the directory, because `deleteDatabaseAsync` leaves the write-ahead log and throws if there is no database. */
  async remove () {
    const directory = new Directory(`file://${encodeURI(defaultDatabaseDirectory)}`)
    if (directory.exists) directory.delete()
  }
}
