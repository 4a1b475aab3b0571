import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { fileExport } from '../fileExport.js'
import { files } from '../files.js'

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }))
jest.mock('expo-media-library', () => ({}))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

/** Shares a file and removes it, as the services do. Returns the file that the share sheet was given. */
async function shareTemporaryFile () {
  const uri = files.getUri('temporary', 'kinleaf.zip')
  new File(uri).create()
  await fileExport.shareFile({ uri, mimeType: 'application/zip' })
  await files.removeFile(uri)
  return new File(shareAsync.mock.lastCall[0])
}

test('a shared file outlasts the share sheet on Android only', async () => {
  expect((await shareTemporaryFile()).exists).toBe(Platform.OS === 'android')
})

test('a shared file keeps its name', async () => {
  expect((await shareTemporaryFile()).name).toBe('kinleaf.zip')
})

test('clearing the temporary directory removes a shared file', async () => {
  const sharedFile = await shareTemporaryFile()
  await files.clearDirectory('temporary')
  expect(sharedFile.exists).toBe(false)
})
