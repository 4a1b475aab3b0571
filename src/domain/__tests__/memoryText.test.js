import { formatPeopleNames, getMemoryTitle } from '../memoryText.js'

const rosa = { name: 'Rosa Lind' }
const erik = { name: 'Erik Lind' }
const maja = { name: 'Maja Lind', isSelf: true }

test('names the user last, as "you"', () => {
  expect(formatPeopleNames([maja, rosa, erik])).toBe('Rosa, Erik and you')
})

test('counts the people past the second in a long list', () => {
  expect(formatPeopleNames([rosa, erik, maja, { name: 'Nils' }])).toBe('Rosa, Erik and 2 others')
})

test('titles an untitled memory by its type and its other people', () => {
  expect(getMemoryTitle({ title: '', type: 'meal', people: [rosa, maja] })).toBe('Meal with Rosa')
})
