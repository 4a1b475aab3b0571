import { fireEvent, screen } from '@testing-library/react-native'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

test('hands a ZIP to the share sheet', async () => {
  const shareFile = jest.fn()
  await renderScreen('/account/export', await createSignedInDevice({ adapters: { fileExport: { shareFile } } }))

  fireEvent.press(await screen.findByRole('button', { name: 'Create the export' }))

  expect(await screen.findByText('Everything was included.')).toBeOnTheScreen()
  expect(shareFile).toHaveBeenCalledWith({ uri: expect.stringMatching(/\.zip$/), mimeType: 'application/zip' })
})
