import { createDirectoryStore } from './directoryStore.js'
import { createS3Store } from './s3Store.js'

/**
 * @typedef {object} FileStore
 * @property {(storageKey: string, chunks: AsyncIterable<Buffer>, byteCount: number) => Promise<void>} writeObject
 *   Rejects with the error of `chunks` if that throws, and may then leave a partial object.
 * @property {(storageKey: string) => Promise<import('node:stream').Readable>} readObject
 * @property {(storageKey: string) => Promise<void>} removeObject Succeeds if the object is missing.
 */

/** @returns {FileStore} */
export const createFileStore = ({ s3, mediaDirectory }) => s3 ? createS3Store(s3) : createDirectoryStore(mediaDirectory)
