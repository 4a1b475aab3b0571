import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts'
import { Platform } from 'react-native'
import { requirePermission } from './permissions.js'

const { ADDRESSES, BIRTHDAY, DATES, EMAILS, EXTRA_NAMES, FULL_NAME, IMAGE, MAIDEN_NAME, NICKNAME, PHONES, RELATIONS } = ContactField
const COMMON_FIELDS = [FULL_NAME, IMAGE, PHONES, EMAILS, ADDRESSES, RELATIONS]

/** One malformed date fails a whole query on Android. The contacts are then read one by one, and only that date is lost. */
async function readAndroidDetails () {
  const fields = [...COMMON_FIELDS, EXTRA_NAMES]
  const [{ value: datedContacts }] = await Promise.allSettled([Contact.getAllDetails([...fields, DATES])])
  if (datedContacts) return datedContacts
  const contacts = await Contact.getAllDetails(fields)
  const dateResults = await Promise.allSettled(contacts.map(({ id }) => new Contact(id).getDates()))
  return contacts.map((details, index) => ({ ...details, dates: dateResults[index].value }))
}

const findByLabel = (entries, label) => entries?.find((entry) => entry.label?.toLowerCase() === label)

/** @returns {import('../domain/imports/importContacts.js').Contact} */
function convertDetails (details) {
  const { street, postcode, city, country } = details.addresses?.[0] ?? {}
  return {
    id: details.id,
    name: details.fullName,
    birthName: details.maidenName,
    nickname: details.nickname ?? details.extraNames?.[0]?.name,
    birthday: details.birthday ?? findByLabel(details.dates, 'birthday')?.date,
    phone: details.phones?.[0]?.number,
    email: details.emails?.[0]?.address,
    address: [street, postcode, city, country].filter(Boolean).join(', '),
    photoUri: details.image,
    relations: details.relations
  }
}

/** @type {import('../services/imports/importsService.js').ContactsAdapter} */
export const contacts = {
  async listContacts () {
    const permission = await requestPermissionsAsync()
    await requirePermission('contacts', permission)
    const details = Platform.OS === 'ios' ? await Contact.getAllDetails([...COMMON_FIELDS, BIRTHDAY, MAIDEN_NAME, NICKNAME]) : await readAndroidDetails()
    return { contacts: details.map(convertDetails), isAccessLimited: permission.accessPrivileges === 'limited' }
  },

  chooseMoreContacts: () => Contact.presentAccessPicker()
}
