import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { createAsset } from '../../../../dev/testing/createAssets.js'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

async function renderVideo (adapters) {
  const device = await createSignedInDevice({ adapters: { components: { VideoPlayer: () => null }, ...adapters } })
  const { library } = device
  const draft = await library.media.createDraft(await createAsset(library, 'video bytes', { kind: 'video', mimeType: 'video/quicktime' }))
  await library.memories.saveMemory({ media: [{ ...draft, caption: 'First steps' }] })
  await renderScreen(`/media/${draft.id}`, device)
}

test('shows the caption', async () => {
  await renderVideo()

  expect(await screen.findByText('First steps')).toBeOnTheScreen()
})

test('shares a decrypted copy', async () => {
  const shareFile = jest.fn()
  await renderVideo({ fileExport: { shareFile } })

  fireEvent.press(await screen.findByRole('button', { name: 'Share a copy' }))

  await waitFor(() => expect(shareFile).toHaveBeenCalledWith({ uri: expect.stringMatching(/\.mov$/), mimeType: 'video/quicktime' }))
})
