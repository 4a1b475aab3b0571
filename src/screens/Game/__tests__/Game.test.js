import { fireEvent, screen } from '@testing-library/react-native'
import { savePeopleWithPortraits } from '../../../../dev/testing/chat.js'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

async function createDeviceWithPortraits (names) {
  const device = await createSignedInDevice()
  await savePeopleWithPortraits(device.library, names)
  return device
}

function activateTile (label) {
  fireEvent(screen.getByRole('button', { name: label }), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } })
}

test('says how many people are missing', async () => {
  await renderScreen('/game', await createDeviceWithPortraits(['Rosa Lind']))

  expect(await screen.findByText('Add a photo of 3 more people to play.')).toBeOnTheScreen()
})

test('the results of Match list the people who were missed', async () => {
  await renderScreen('/play/match', await createDeviceWithPortraits())

  for (let roundNumber = 1; roundNumber <= 10; roundNumber++) {
    fireEvent.press(await screen.findByRole('button', { name: 'Rosa Lind' }))
    fireEvent.press(screen.getByRole('button', { name: roundNumber < 10 ? 'Next face' : 'See results' }))
  }

  expect(await screen.findByText('Faces you missed')).toBeOnTheScreen()
  expect(await screen.findByRole('button', { name: 'Erik Lind' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Rosa Lind' })).toBeNull()
})

test('swapping each tile to its position solves Reconstruct', async () => {
  await renderScreen('/play/reconstruct', await createDeviceWithPortraits(['Rosa Lind']))
  await screen.findByText('Who is hiding here?')

  for (let tile = 0; tile < 9; tile++) {
    activateTile(new RegExp(`^Tile ${tile + 1},`))
    activateTile(new RegExp(`row ${Math.floor(tile / 3) + 1}, column ${tile % 3 + 1}$`))
  }

  expect(screen.getByText('It’s Rosa Lind!')).toBeOnTheScreen()
})
