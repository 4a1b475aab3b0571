import { joinDetails } from '../personText.js'
import { formatAgeAtDeath, formatAgeOn } from '../timeline.js'

/**
 * Returns the dated births, marriages and deaths of a tree.
 * @param {{ people: object[], relations: object[] }} graph
 * @returns {(import('../timeline.js').TimelineEntry & { personId: string })[]}
 */
export function getTreeEvents ({ people, relations }) {
  const peopleById = new Map(people.map((person) => [person.id, person]))
  return [
    ...people.map((person) =>
      ({ key: `death:${person.id}`, personId: person.id, date: person.deathDate, title: `${person.name} died`, detail: formatAgeAtDeath(person) })),
    ...relations.filter(({ kind }) => kind === 'spouse').map(({ id, fromPersonId, toPersonId, startDate }) => {
      const couple = [peopleById.get(fromPersonId), peopleById.get(toPersonId)]
      const detail = joinDetails(couple.map((person) => formatAgeOn(person, startDate)))
      return { key: `marriage:${id}`, personId: fromPersonId, date: startDate, title: `${couple[0].name} and ${couple[1].name} married`, detail }
    }),
    ...people.map((person) =>
      ({ key: `birth:${person.id}`, personId: person.id, date: person.birthDate, title: `${person.name} was born`, place: person.birthPlace }))
  ].filter((event) => event.date !== null)
}
