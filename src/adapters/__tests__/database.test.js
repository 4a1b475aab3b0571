import { Directory } from 'expo-file-system'
import { openDatabaseAsync } from 'expo-sqlite'
import { database } from '../database.js'

jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/data/My App/SQLite', openDatabaseAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({ Directory: jest.fn() }))

function mockConnection (cipherVersionRow) {
  const connection = { execAsync: jest.fn(), closeAsync: jest.fn(), getAllAsync: jest.fn(), getFirstAsync: async () => cipherVersionRow }
  openDatabaseAsync.mockResolvedValue(connection)
  return connection
}

test('sets the raw key before any other statement', async () => {
  const connection = mockConnection({ cipher_version: '4.7.0' })

  await database.open('ab12')

  expect(connection.execAsync.mock.calls[0]).toEqual(['PRAGMA key = "x\'ab12\'"'])
})

test('refuses a build without SQLCipher', async () => {
  mockConnection(null)

  await expect(database.open('ab12')).rejects.toThrow('useSQLCipher')
})

test('passes parameters as one array', async () => {
  const connection = mockConnection({ cipher_version: '4.7.0' })

  await (await database.open('ab12')).all('SELECT ?, ?', [1, null])

  expect(connection.getAllAsync).toHaveBeenCalledWith('SELECT ?, ?', [1, null])
})

test('deletes the database directory', async () => {
  const deleteDirectory = jest.fn()
  Directory.mockImplementation((uri) => ({ exists: true, delete: () => deleteDirectory(uri) }))

  await database.remove()

  expect(deleteDirectory).toHaveBeenCalledWith('file:///data/My%20App/SQLite')
})
