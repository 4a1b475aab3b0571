import sqlite from 'node-sqlite3-wasm'

/** An in-memory SQLite database that survives `close()`, as a file would, until `remove()`. It is not encrypted. */
export function createNodeDatabase () {
  let database = null

  return {
    async open () {
      database ??= new sqlite.Database()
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
