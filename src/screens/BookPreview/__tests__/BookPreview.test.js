import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }))

async function renderPersonBook (adapters) {
  const device = await createSignedInDevice({ adapters })
  return renderScreen(`/book/person/${await device.library.people.savePerson({ name: 'Rosa Lind' })}`, device)
}

test('Next page turns the page', async () => {
  await renderPersonBook()

  await pressButton('Next page')

  expect(await screen.findByText('Page 2 of 4')).toBeOnTheScreen()
})

test('a changed title is printed', async () => {
  const { adapters } = await renderPersonBook()
  await pressButton('Book options')
  fireEvent.changeText(await screen.findByLabelText('Title'), 'For Rosa')
  await pressButton('Update the book')

  await pressButton('Export PDF')
  await pressButton('Print')

  await waitFor(() => expect(adapters.printer.printedDocuments[0]).toContain('<title>For Rosa</title>'))
})

test('sharing in a new collection copies a link that holds only an id', async () => {
  const copyText = jest.fn()
  await renderPersonBook({ clipboard: { copyText } })

  await pressButton('Share link')
  await pressButton(/New collection/)

  expect(await screen.findByRole('button', { name: 'Open PDF' })).toBeOnTheScreen()
  expect(copyText).toHaveBeenCalledWith(expect.stringMatching(/shared-book\/[\da-f-]{36}$/))
})

test('an empty tree has nothing to print', async () => {
  const device = await createSignedInDevice()
  await renderScreen(`/book/tree/${await device.library.trees.createTree({ name: 'Family' })}`, device)

  expect(await screen.findByText('Nothing to print yet')).toBeOnTheScreen()
})
