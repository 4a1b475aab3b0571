import sqlite from 'node-sqlite3-wasm'

/** An SQLite database, in memory unless `path` is given, that survives `close()` until `remove()`. It is not encrypted. */
export function createNodeDatabase (path) {
  let database = null

  return {
    async open () {
      database ??= new sqlite.Database(path)
      return {
        exec: async (sql) => database.exec(sql),
        all: async (sql, parameters) => database.all(sql, parameters),
        close: async () => {}
      }
    },

    async remove () {
      database?.close()
      database = null
    }
  }
}
