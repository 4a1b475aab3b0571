import { parseTypedTime } from '../clockTime.js'

test.each([['8', '08:00'], ['8.30', '08:30'], ['0830', '08:30'], ['7:30 pm', '19:30'], ['12 am', '00:00'], ['24:00', null], ['13 pm', null], ['soon', null]])('reads %s as %s', (text, expectedTime) => {
  expect(parseTypedTime(text)).toBe(expectedTime)
})
