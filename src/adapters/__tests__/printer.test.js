import { printAsync, printToFileAsync } from 'expo-print'
import { printer } from '../printer.js'

const mockMove = jest.fn()

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn(async () => ({ uri: 'cache/Print/1.pdf' })) }))
jest.mock('expo-file-system', () => ({ File: function (uri) { return { uri, move: (target) => mockMove(uri, target.uri) } } }))
jest.mock('../files.js', () => ({ files: { getUri: (directoryName, name) => `cache/${directoryName}/${name}`, removeFile: jest.fn() } }))

const OPTIONS = { width: 595, height: 842, baseName: 'The Linds' }

test('createPdf prints at the paper size, whatever the system font size', async () => {
  await printer.createPdf('<p>', OPTIONS)

  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: '<p>', width: 595, height: 842, textZoom: 100 })
})

test('createPdf names the file after baseName', async () => {
  expect(await printer.createPdf('<p>', OPTIONS)).toBe('cache/temporary/The Linds.pdf')
  expect(mockMove).toHaveBeenLastCalledWith('cache/Print/1.pdf', 'cache/temporary/The Linds.pdf')
})

test('printHtml resolves when the dialog is cancelled', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })

  await expect(printer.printHtml('<p>')).resolves.toBeUndefined()
})

test('printHtml rejects when printing fails', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' })

  await expect(printer.printHtml('<p>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' })
})
