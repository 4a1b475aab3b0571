/** The topics whose changes can alter a Person of the people service. */
export const PERSON_TOPICS = ['person', 'personNote', 'setting', 'media']

/** The topics whose changes can alter a Memory of the memories service. */
export const MEMORY_TOPICS = ['memory', ...PERSON_TOPICS]
