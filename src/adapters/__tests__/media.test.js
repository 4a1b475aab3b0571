import { AudioModule, requestRecordingPermissionsAsync } from 'expo-audio'
import { File } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker'
import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { audio } from '../audio.js'
import { fileExport } from '../fileExport.js'
import { files } from '../files.js'
import { fileTransfer } from '../fileTransfer.js'
import { images } from '../images.js'
import { mediaPicker } from '../mediaPicker.js'

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } } },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn()
}))
jest.mock('expo-file-system', () => ({
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
  FileMode: {},
  Paths: { availableDiskSpace: 1000, cache: { uri: 'file:///cache/' }, document: { uri: 'file:///documents/' } },
  UploadType: { MULTIPART: 1 }
}))
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: { JPEG: 'jpeg' } }))
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() }))
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({}))
jest.mock('expo-video-thumbnails', () => ({}))

const request = { apiUrl: 'https://api.example.org', path: '/media', uri: 'file:///documents/media/a', headers: {} }

test("converts a video's duration from milliseconds", async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ type: 'video', uri: 'file:///a.mov', mimeType: 'video/quicktime', duration: 90_000 }] })

  expect(await mediaPicker.pickFromLibrary({ kinds: ['video'] })).toMatchObject([{ kind: 'video', durationSec: 90 }])
})

test('returns no assets when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await mediaPicker.pickFromLibrary({ kinds: ['photo'] })).toEqual([])
})

test('names the camera when its permission is denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false })

  await expect(mediaPicker.captureWithCamera('photo')).rejects.toMatchObject({ code: 'permission_denied', permission: 'camera' })
})

test('scales a portrait photo by its long side', async () => {
  const bitmap = { width: 3000, height: 4000, release: jest.fn(), saveAsync: jest.fn() }
  const context = { renderAsync: async () => bitmap, resize: jest.fn(() => context), release: jest.fn() }
  ImageManipulator.manipulate.mockReturnValue(context)

  await images.createJpeg('file:///a.heic', { maxSide: 1600 })

  expect(context.resize).toHaveBeenCalledWith({ width: 1200, height: 1600 })
})

test("reports a recording's time, and its level from decibels", async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true })
  AudioModule.AudioRecorder.mockReturnValue({ prepareToRecordAsync: jest.fn(), record: jest.fn(), getStatus: () => ({ durationMillis: 2500, metering: -30 }) })

  expect((await audio.startRecording()).getStatus()).toEqual({ durationSec: 2.5, level: 0.5 })
})

test('saves to photos with write-only permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true })

  await fileExport.saveToPhotos({ uri: 'file:///cache/a.jpg' })

  expect([requestPermissionsAsync.mock.lastCall, Asset.create.mock.lastCall]).toEqual([[true, []], ['file:///cache/a.jpg']])
})

test("returns a refused upload's status and body", async () => {
  File.mockReturnValue({ upload: async () => ({ status: 413, body: '{}' }) })

  expect(await fileTransfer.uploadFile(request)).toEqual({ statusCode: 413, body: '{}' })
})

test.each(['response has status 404', 'response has status: 404'])('reads the status of a download that failed with "%s"', async (message) => {
  File.downloadFileAsync.mockRejectedValue(new Error(`Unable to download a file: ${message}`))

  expect(await fileTransfer.downloadFile(request)).toEqual({ statusCode: 404 })
})

test('reports a failed write as a full disk when no space is left', async () => {
  File.mockReturnValue({ create: () => { throw new Error('write failed') } })

  await expect(files.openWriter(request.uri)).rejects.toMatchObject({ code: 'disk_full' })
})

test("never removes a file outside the app's directories", async () => {
  const file = { exists: true, delete: jest.fn() }
  File.mockReturnValue(file)

  await files.removeFile('content://media/external/images/1')

  expect(file.delete).not.toHaveBeenCalled()
})
