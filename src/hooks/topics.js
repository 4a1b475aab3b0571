/** The topics whose changes can alter a Person of the people service. */
export const PERSON_TOPICS = ['person', 'personNote', 'setting', 'media', 'relation', 'collection']

/** The topics whose changes can alter a Memory of the memories service. */
export const MEMORY_TOPICS = ['memory', ...PERSON_TOPICS]

/** The topics whose changes can alter a TreeGraph of the trees service. */
export const TREE_TOPICS = ['tree', 'treeNode', ...PERSON_TOPICS]
