import { fireEvent, screen } from '@testing-library/react-native'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

test('invites the user to add the first person', async () => {
  await renderScreen('/people')

  expect(await screen.findByRole('button', { name: 'Add a person' })).toBeOnTheScreen()
})

test('offers to add a name that matches nobody', async () => {
  const device = await createSignedInDevice()
  await device.library.people.savePerson({ name: 'Rosa Lind' })
  await renderScreen('/people', device)
  await screen.findByText('Rosa Lind')

  fireEvent.changeText(screen.getByLabelText('Find a person'), 'Quentin')

  expect(await screen.findByRole('button', { name: 'Add “Quentin”' })).toBeOnTheScreen()
})
