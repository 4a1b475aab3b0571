import { randomUUID } from 'node:crypto'

const createOpHeader = () => ({ opId: randomUUID(), entity: 'person', id: randomUUID(), collectionId: null, updatedAt: 1000, baseVersion: null })

/** Returns an upsert of a new person in the vault, unless `overrides` say otherwise. */
export const createOp = (overrides) => ({ ...createOpHeader(), op: 'upsert', keyVersion: 1, references: {}, encBlob: 'AAAA', ...overrides })

export const createDeleteOp = (overrides) => ({ ...createOpHeader(), op: 'delete', ...overrides })
