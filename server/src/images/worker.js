import { ApiError } from '../errors.js'
import { IMAGE_TASKS } from './tasks.js'

/** The entry point of a worker thread. An ApiError is returned as data, because cloning an Error drops its fields. */
export default async function runTask ({ taskName, imageBytes }) {
  const task = await IMAGE_TASKS[taskName]()
  try {
    return { result: await task(imageBytes) }
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    return { refusal: { statusCode: error.statusCode, code: error.code, message: error.message } }
  }
}
