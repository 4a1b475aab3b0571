import { fireEvent, screen } from '@testing-library/react-native'
import { createEmbedding, savePersonWithFace, savePhotoWithFaces } from '../../../../dev/testing/createFaces.js'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

async function renderLibrary () {
  const device = await createSignedInDevice()
  await savePersonWithFace(device.library, 'José Núñez')
  await savePhotoWithFaces(device.library, [createEmbedding(0)])
  await renderScreen('/faces', device)
  await screen.findByText('José Núñez')
}

test('invites the user to import the first photos', async () => {
  await renderScreen('/faces')

  expect(await screen.findByRole('button', { name: 'Import photos' })).toBeOnTheScreen()
})

test('finds a face by a name typed without accents', async () => {
  await renderLibrary()

  fireEvent.changeText(screen.getByLabelText('Find a face by name'), 'nun')

  expect(screen.getAllByText('1 photo')).toHaveLength(1)
  expect(screen.getByText('José Núñez')).toBeOnTheScreen()
})

test('the Unnamed filter hides named people', async () => {
  await renderLibrary()

  fireEvent.press(screen.getAllByRole('button', { name: 'Unnamed' })[0])

  expect(screen.queryByText('José Núñez')).toBeNull()
})

test('merges an unnamed cluster into a person', async () => {
  await renderLibrary()
  fireEvent.press(screen.getByRole('button', { name: 'Select' }))
  for (const name of [/Unnamed/, /José/]) fireEvent.press(screen.getByRole('checkbox', { name }))

  fireEvent.press(screen.getByRole('button', { name: 'Merge into one person' }))
  fireEvent.press(await screen.findByRole('button', { name: 'Merge' }))

  expect(await screen.findByText('2 photos')).toBeOnTheScreen()
})
