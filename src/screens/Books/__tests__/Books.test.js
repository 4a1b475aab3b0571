import { fireEvent, screen } from '@testing-library/react-native'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

test('an empty library says how to get a book', async () => {
  await renderScreen('/books')

  expect(await screen.findByText('Your family, in print')).toBeOnTheScreen()
})

test('a suggested year opens its book', async () => {
  const device = await createSignedInDevice()
  for (const date of Array(5).fill('1999')) await device.library.memories.saveMemory({ date })
  await renderScreen('/books', device)

  fireEvent.press(await screen.findByRole('button', { name: 'Our 1999 · 5 memories' }))

  expect(await screen.findByText('Page 1 of 3')).toBeOnTheScreen()
})
