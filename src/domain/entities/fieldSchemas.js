import { z } from 'zod'
import { getDateParts } from '../dates/calendarDate.js'
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../limits.js'

// Schema messages appear beside form fields, so they are in the user's words.

export const shortTextSchema = z.string().trim().max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`)

export const longTextSchema = z.string().max(MAX_TEXT_LENGTH, 'Use 100,000 characters or fewer.')

export const optionalDateSchema = z.string()
  .refine((date) => getDateParts(date) !== null, 'Try a date like 12 March 1950, 1950 or about 1890.')
  .nullable()
  .default(null)
