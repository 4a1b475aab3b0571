import { requireFakePermission } from './browserPermissions.js'

/** An invented address book. */
const CONTACTS = [
  { id: '1', name: 'Astrid Holm', birthday: { year: 1952, month: 6, day: 4 }, phone: '+46 70 174 06 05', relations: [{ label: 'spouse', name: 'Bertil Holm' }] },
  { id: '2', name: 'Bertil Holm', birthday: { year: 1604, month: 2, day: 18 }, email: 'bertil@example.org' },
  { id: '3', name: 'Clara Holm', birthday: { year: 1981, month: 9, day: 23 }, relations: [{ label: 'mother', name: 'Astrid Holm' }, { label: 'father', name: 'Bertil Holm' }] },
  { id: '4', name: 'Dentist', phone: '+46 8 465 004 00' },
  { id: '5', name: 'Imran Qureshi', phone: '+46 70 174 06 12', address: 'Storgatan 4, Uppsala' },
  { id: '6', name: 'Rosa Lind', birthday: { year: 1950, month: 3, day: 12 }, email: 'rosa@example.org' }
]

/** @type {import('../../src/services/imports/importsService.js').ContactsAdapter} */
export const browserContacts = {
  async listContacts () {
    await requireFakePermission('contacts')
    return { contacts: CONTACTS, isAccessLimited: false }
  },

  chooseMoreContacts: async () => {}
}
