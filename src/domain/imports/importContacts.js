import { createCalendarDate } from '../dates/calendarDate.js'
import { getNameSortKey } from '../entities/person.js'
import { createRelationForRole } from '../trees/relationRules.js'
import { createDraftPerson } from './importDraft.js'
import { removeRefusedRelations } from './removeRefusedRelations.js'

/**
 * @typedef {object} Contact
 * @property {string} id
 * @property {string} name
 * @property {string} [birthName]
 * @property {string} [nickname]
 * @property {{ year?: number, month?: number, day?: number } | null} [birthday] Months are 1 to 12.
 * @property {string} [phone]
 * @property {string} [email]
 * @property {string} [address]
 * @property {string} [photoUri]
 * @property {{ label?: string, name?: string }[]} [relations] The named person is this contact's `label`.
 */

/** Apple stores a birthday without a year in this year. */
const APPLE_PLACEHOLDER_YEAR = 1604
const ROLE_PATTERNS = [
  ['parent', /^(mother|father|parent|mum|mom|dad)$/],
  ['child', /^(child|son|daughter)$/],
  ['spouse', /^(spouse|wife|husband|(domestic)?partner)$/],
  ['sibling', /^(elder|younger)?(sibling|sister|brother)$/]
]

function readContact ({ birthday, relations, ...contact }, warnings) {
  const hasYear = birthday?.year && birthday.year !== APPLE_PLACEHOLDER_YEAR
  const birthDate = birthday ? createCalendarDate({ ...birthday, year: hasYear ? birthday.year : null }) : null
  if (birthday && !birthDate) warnings.push({ code: 'date_unusable', message: `${contact.name}: the birthday in your contacts isn’t a real date, so it was left out.` })
  return createDraftPerson({ ...contact, birthDate, importKey: `contact|${contact.id}|${contact.name}` }, warnings)
}

/** A contact names a relative in free text, which counts only if exactly one contact has that name. */
function suggestRelations (contacts) {
  const idsByName = new Map()
  for (const { id, name } of contacts) idsByName.set(getNameSortKey(name), idsByName.has(getNameSortKey(name)) ? null : id)
  return contacts.flatMap((contact) => (contact.relations ?? []).flatMap(({ label, name }) => {
    // iOS wraps its own labels, as in "_$!<Mother>!$_".
    const labelText = (label ?? '').toLowerCase().replace(/[^a-z]/g, '')
    const [role] = ROLE_PATTERNS.find(([, pattern]) => pattern.test(labelText)) ?? []
    const relativeId = name && idsByName.get(getNameSortKey(name.trim()))
    return role && relativeId ? [createRelationForRole(relativeId, role, contact.id)] : []
  }))
}

/**
 * @param {Contact[]} contacts Those without a name, such as a bare number, are skipped.
 * @returns {import('./importDraft.js').ImportDraft}
 */
export function importContacts (contacts) {
  const warnings = []
  const namedContacts = contacts.filter(({ name }) => name?.trim()).sort((first, second) => first.name.localeCompare(second.name))
  const people = namedContacts.map((contact) => readContact(contact, warnings))
  return removeRefusedRelations({ people, relations: suggestRelations(namedContacts), warnings })
}
