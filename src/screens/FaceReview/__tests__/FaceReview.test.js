import { fireEvent, screen } from '@testing-library/react-native'
import { createEmbedding, savePersonWithFace, savePhotoWithFaces } from '../../../../dev/testing/createFaces.js'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

async function createDeviceWithSuggestions (suggestionCount) {
  const device = await createSignedInDevice()
  const { personId } = await savePersonWithFace(device.library)
  for (let index = 0; index < suggestionCount; index++) await savePhotoWithFaces(device.library, [createEmbedding(0.9)])
  return { ...device, personId }
}

test('confirms a whole group with one press', async () => {
  const { library } = await renderScreen('/faces/review', await createDeviceWithSuggestions(2))

  fireEvent.press(await screen.findByRole('button', { name: 'Yes, all 2' }))

  expect(await screen.findByText('All caught up')).toBeOnTheScreen()
  expect(await library.faces.listConfirmedFaces()).toHaveLength(3)
})

test('takes a single face out of a suggested group', async () => {
  const device = await createDeviceWithSuggestions(3)
  await renderScreen(`/faces/group/suggested-${device.personId}`, device)

  fireEvent.press(await screen.findByRole('button', { name: 'Take face 1 out' }))

  expect(await screen.findByRole('button', { name: 'Yes, all 2' })).toBeOnTheScreen()
})
