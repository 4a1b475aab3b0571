import { createFakeServer } from '../../../../dev/fakeServer/index.js'
import { signUpDevice } from '../../../../dev/testing/createTestDevice.js'
import { getLocalDate } from '../../../domain/dates/calendarDate.js'
import { addDays } from '../../../domain/dates/dayArithmetic.js'

const today = getLocalDate()

let library, personId
beforeEach(async () => {
  library = (await signUpDevice(createFakeServer())).library
  personId = await library.people.savePerson({ name: 'Rosa Lind' })
  await library.prompts.downloadPrompts()
})

const listPrompts = (dayCount) => Promise.all(Array.from({ length: dayCount }, (_, index) => library.prompts.getPrompt(addDays(today, index))))

test('repeats no prompt until all are used', async () => {
  expect(new Set((await listPrompts(3)).map(({ text }) => text)).size).toBe(3)
})

test('starts again once all are used', async () => {
  expect(await listPrompts(4)).not.toContain(null)
})

test('keeps one prompt for a whole day', async () => {
  expect(await library.prompts.getPrompt(today)).toEqual(await library.prompts.getPrompt(today))
})

test('works offline', async () => {
  library.adapters.network.setOnline(false)

  expect(await library.prompts.getPrompt(today)).not.toBeNull()
})

test('names a person', async () => {
  expect(await listPrompts(3)).toContainEqual({ text: 'When did Rosa make you laugh the hardest?', personId })
})

test('never names a muted person', async () => {
  await library.reminders.setPersonMuted(personId, true)

  expect((await listPrompts(3)).map((prompt) => prompt.personId)).toEqual([null, null, null])
})

test('skips only the day on which a memory was added', async () => {
  await library.memories.saveMemory({ date: '1988' })

  expect(await listPrompts(2)).toEqual([null, expect.anything()])
})

test('gives none while prompts are off', async () => {
  await library.settings.setSetting('promptsOn', false)

  expect(await library.prompts.getPrompt(today)).toBeNull()
})
