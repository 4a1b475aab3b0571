import { stripMarkdown } from './text/stripMarkdown.js'

/**
 * One searchable text of a person or a memory.
 * @typedef {object} SearchField
 * @property {string} name Tells the screen what matched.
 * @property {string} text
 * @property {'heading' | 'alias' | 'detail'} column Its rank group: the name or title; other names; everything else.
 * @property {boolean} [isName]
 */

const createNameField = (name, text, column) => ({ name, text, column, isName: true })

/** @returns {SearchField[]} */
export function getPersonFields (person) {
  return [
    createNameField('name', person.name, 'heading'),
    createNameField('nickname', person.nickname, 'alias'),
    createNameField('birthName', person.birthName, 'alias'),
    { name: 'birthPlace', text: person.birthPlace, column: 'detail' }
  ]
}

/** @returns {SearchField[]} */
export function getMemoryFields (memory) {
  return [
    { name: 'title', text: memory.title, column: 'heading' },
    { name: 'body', text: stripMarkdown(memory.body), column: 'detail' }
  ]
}

/** Returns the fields that a person adds to each of their memories. @returns {SearchField[]} */
export function getParticipantFields (person) {
  return [person.name, person.nickname, person.birthName].filter(Boolean).map((text) => createNameField('people', text, 'alias'))
}
