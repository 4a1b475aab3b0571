import { getAge } from '../dates/calendarDate.js'

function formatAgeAtDeath ({ birthDate, deathDate }) {
  const age = getAge(birthDate, deathDate)
  return age?.years > 0 ? `Aged ${age.isExact ? '' : 'about '}${age.years}` : ''
}

/**
 * Returns the dated births, marriages and deaths of a tree.
 * @param {{ people: object[], relations: object[] }} graph
 * @returns {(import('../timeline.js').TimelineEntry & { personId: string })[]}
 */
export function getTreeEvents ({ people, relations }) {
  const namesById = new Map(people.map(({ id, name }) => [id, name]))
  return [
    ...people.map((person) =>
      ({ key: `death:${person.id}`, personId: person.id, date: person.deathDate, title: `${person.name} died`, detail: formatAgeAtDeath(person) })),
    ...relations.filter(({ kind }) => kind === 'spouse').map(({ id, fromPersonId, toPersonId, startDate }) =>
      ({ key: `marriage:${id}`, personId: fromPersonId, date: startDate, title: `${namesById.get(fromPersonId)} and ${namesById.get(toPersonId)} married` })),
    ...people.map((person) =>
      ({ key: `birth:${person.id}`, personId: person.id, date: person.birthDate, title: `${person.name} was born`, place: person.birthPlace }))
  ].filter((event) => event.date !== null)
}
