import { fireEvent, screen } from '@testing-library/react-native'
import { renderScreen } from '../../../../dev/testing/renderScreen.js'

async function submitPerson (valuesByLabel) {
  const device = await renderScreen('/person/new')
  for (const [label, value] of Object.entries(valuesByLabel)) fireEvent.changeText(await screen.findByLabelText(label), value)
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))
  return device
}

test('saves one person on a double tap', async () => {
  const { library } = await submitPerson({ Name: 'Rosa Lind' })

  fireEvent.press(screen.getByRole('button', { name: 'Save' }))

  await screen.findByRole('heading', { name: 'Rosa Lind' })
  expect(await library.people.countPeople()).toBe(1)
})

test('refuses a birth date in the future', async () => {
  await submitPerson({ Name: 'Rosa Lind', 'Date of birth': '2999' })

  expect(await screen.findByText('The birth date can’t be in the future.')).toBeOnTheScreen()
})
