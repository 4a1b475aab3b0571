// Prints the notification plan as JSON. Tests run it in a child process, since Jest cannot change its own time zone.
import { openLocalLibrary } from './openLocalLibrary.js'

const { people, memories, now } = JSON.parse(process.argv[2])
const library = await openLocalLibrary()
for (const person of people) await library.people.savePerson(person)
for (const memory of memories) await library.memories.saveMemory(memory)
await library.settings.setSetting('showsNamesInNotifications', true)
const plan = await library.notificationScheduler.createPlan(new Date(now).getTime())
console.log(JSON.stringify(plan.map(({ timestamp, body }) => ({ localTime: new Date(timestamp).toLocaleString('sv-SE'), body }))))
await library.close()
