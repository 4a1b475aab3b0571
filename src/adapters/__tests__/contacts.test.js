import { Contact, requestPermissionsAsync } from 'expo-contacts'
import { getDocumentAsync } from 'expo-document-picker'
import { Platform } from 'react-native'
import { contacts } from '../contacts.js'
import { documentPicker } from '../documentPicker.js'

jest.mock('expo-contacts', () => ({
  ContactField: { BIRTHDAY: 'birthday', DATES: 'dates' },
  Contact: Object.assign(jest.fn(), { getAllDetails: jest.fn() }),
  requestPermissionsAsync: jest.fn()
}))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

const BIRTHDAY = { year: 1950, month: 3, day: 12 }

beforeEach(() => requestPermissionsAsync.mockResolvedValue({ granted: true }))
afterEach(() => jest.restoreAllMocks())

test('rejects when contacts are denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false })
  await expect(contacts.listContacts()).rejects.toMatchObject({ code: 'permission_denied', permission: 'contacts' })
})

test('reads the birthday field and limited access on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios')
  requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'limited' })
  Contact.getAllDetails.mockResolvedValue([{ id: 'a', fullName: 'Rosa', birthday: BIRTHDAY, phones: [{ number: '123' }] }])
  expect(await contacts.listContacts()).toMatchObject({ contacts: [{ name: 'Rosa', birthday: BIRTHDAY, phone: '123' }], isAccessLimited: true })
})

test('loses only the malformed date on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  const failParsing = () => Promise.reject(new Error('the date cannot be parsed'))
  Contact.getAllDetails.mockImplementation(async (fields) => fields.includes('dates') ? failParsing() : [{ id: 'valid' }, { id: 'malformed' }])
  Contact.mockImplementation((id) => ({ getDates: async () => id === 'valid' ? [{ label: 'birthday', date: BIRTHDAY }] : failParsing() }))
  expect((await contacts.listContacts()).contacts.map((contact) => contact.birthday)).toEqual([BIRTHDAY, undefined])
})

test('returns null when the document picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })
  expect(await documentPicker.pickDocument()).toBeNull()
})
