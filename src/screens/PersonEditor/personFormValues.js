import { parseDateField } from '../../components/FormDateField.js'
import { formatDate } from '../../domain/dates/formatDate.js'
import { isPersonDeceased } from '../../domain/personRules.js'

const TEXT_FIELD_NAMES = ['name', 'nickname', 'birthName', 'birthPlace', 'relationLabel', 'notes', 'phone', 'email', 'address']

/** @param {Partial<import('../../services/people/peopleService.js').Person>} person */
export function createFormValues (person) {
  return {
    ...Object.fromEntries(TEXT_FIELD_NAMES.map((name) => [name, person[name] ?? ''])),
    gender: person.gender ?? null,
    birthDate: formatDate(person.birthDate),
    deathDate: formatDate(person.deathDate),
    isDeceased: isPersonDeceased({ isDeceased: false, deathDate: null, ...person }),
    isSelf: person.isSelf ?? false,
    tags: person.tags?.join(', ') ?? ''
  }
}

export function parseFormValues (values) {
  return {
    ...values,
    birthDate: parseDateField(values.birthDate),
    deathDate: values.isDeceased ? parseDateField(values.deathDate) : null,
    tags: [...new Set(values.tags.split(/[,;，、]/).map((tag) => tag.trim()).filter(Boolean))]
  }
}
