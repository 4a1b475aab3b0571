import { act, fireEvent, screen } from '@testing-library/react-native'
import { FAMILY_LINES, createGedcomText } from '../../../../dev/testing/gedcomFiles.js'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'
import { KinleafError } from '../../../domain/errors.js'
import { withOpenFile } from '../../../services/media/fileStore.js'

const CONTACTS = [{ id: 'a', name: 'Astrid Holm' }, { id: 'b', name: 'Dentist' }]

const listNames = async ({ library }) => (await library.people.listPeople()).map((person) => person.name)

async function pressButton (name) {
  const button = await screen.findByRole('button', { name })
  await act(async () => fireEvent.press(button))
}

async function openFile (text) {
  const device = await createSignedInDevice({ adapters: { documentPicker: { pickDocument: async () => ({ uri, name: 'Ek family.ged' }) } } })
  const uri = device.adapters.files.getUri('temporary', 'picked.ged')
  await withOpenFile(device.adapters.files.openWriter(uri), (writer) => writer.write(Buffer.from(text)))
  await renderScreen('/import', device)
  await pressButton(/GEDCOM file/)
  return device
}

async function openContacts (contacts) {
  const device = await renderScreen('/import', await createSignedInDevice({ adapters: { contacts } }))
  await pressButton(/^Contacts/)
  return device
}

test('saves nothing before the import is confirmed', async () => {
  const device = await openFile(createGedcomText(FAMILY_LINES))
  await screen.findByText('4 people found')
  expect(await listNames(device)).toEqual([])
})

test('leaves out an unticked person', async () => {
  const device = await openFile(createGedcomText(FAMILY_LINES))
  fireEvent.press(await screen.findByRole('checkbox', { name: /Britta Ek/ }))
  await pressButton('Import 3 people')
  await screen.findByText('Import finished')
  expect(await listNames(device)).toEqual(['Anders Ek', 'Anders Ek', 'Signe Ek'])
})

test('saves a corrected name', async () => {
  const device = await openFile(createGedcomText(FAMILY_LINES))
  await pressButton('Correct Britta Ek')
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Brita Ek')
  await pressButton('Done')
  await screen.findByRole('checkbox', { name: /Brita Ek/ })
  await pressButton('Import 4 people')
  await screen.findByText('Import finished')
  expect(await listNames(device)).toContain('Brita Ek')
})

test('says that a file is not GEDCOM', async () => {
  await openFile('name,born')
  expect(await screen.findByText(/This isn’t a GEDCOM file/)).toBeOnTheScreen()
})

test('imports only the chosen contacts', async () => {
  const device = await openContacts({ listContacts: async () => ({ contacts: CONTACTS }) })
  fireEvent.press(await screen.findByRole('checkbox', { name: /Astrid Holm/ }))
  await pressButton('Import 1 person')
  await screen.findByText('Import finished')
  expect(await listNames(device)).toEqual(['Astrid Holm'])
})

test('shows the contacts that are allowed after limited access is widened', async () => {
  let allowedCount = 1
  await openContacts({
    listContacts: async () => ({ contacts: CONTACTS.slice(0, allowedCount), isAccessLimited: true }),
    chooseMoreContacts: async () => { allowedCount = 2 }
  })
  await pressButton('Allow more')
  expect(await screen.findByRole('checkbox', { name: /Dentist/ })).toBeOnTheScreen()
})

test('offers Settings when contacts are denied', async () => {
  await openContacts({ listContacts: () => Promise.reject(new KinleafError('permission_denied', 'permission contacts was denied', { permission: 'contacts' })) })
  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
})
