export const MARKER_TEXT = 'Zqxmarker'
export const MARKER_DATES = ['1873-04-19', '1941-11-27']

/** Each feature has one function that writes the markers into every field that it stores. */
export const MARKER_WRITERS = [
  async function writePeopleAndMemories ({ people, memories, settings }) {
    const textFieldNames = ['name', 'birthName', 'nickname', 'birthPlace', 'relationLabel', 'notes', 'phone', 'email', 'address']
    const personId = await people.savePerson({
      ...Object.fromEntries(textFieldNames.map((name) => [name, MARKER_TEXT])),
      tags: [MARKER_TEXT],
      birthDate: MARKER_DATES[0],
      deathDate: MARKER_DATES[1],
      isSelf: true
    })
    await memories.saveMemory({ type: 'meal', title: MARKER_TEXT, body: MARKER_TEXT, date: MARKER_DATES[0], personIds: [personId] })
    await settings.setSetting(MARKER_TEXT, MARKER_TEXT)
  }
]
