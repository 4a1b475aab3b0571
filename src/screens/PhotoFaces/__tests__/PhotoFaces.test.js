import { fireEvent, screen } from '@testing-library/react-native'
import { createDetections, createEmbedding, savePhotoWithFaces } from '../../../../dev/testing/createFaces.js'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

test('asks for consent before it looks for faces', async () => {
  const device = await createSignedInDevice()
  const { mediaId } = await savePhotoWithFaces(device.library, [])
  device.server.state.detectionResults.push(createDetections([createEmbedding(1)]))
  await renderScreen(`/faces/photo/${mediaId}`, device)

  fireEvent.press(await screen.findByRole('button', { name: 'Find faces for me' }))
  fireEvent.press(await screen.findByRole('button', { name: 'Allow' }))

  expect(await screen.findByText('Unnamed')).toBeOnTheScreen()
})

test('removes a box that is not a face', async () => {
  const device = await createSignedInDevice()
  const { mediaId } = await savePhotoWithFaces(device.library, [createEmbedding(1)])
  await renderScreen(`/faces/photo/${mediaId}`, device)

  fireEvent.press(await screen.findByRole('button', { name: 'More for face 1' }))
  fireEvent.press(await screen.findByText('Not a face'))

  expect(await screen.findByText('Nobody is tagged in this photo yet.')).toBeOnTheScreen()
})
