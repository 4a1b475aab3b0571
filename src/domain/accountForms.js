import { z } from 'zod'
import { shortTextSchema } from './entities/fieldSchemas.js'

// Schema messages appear beside form fields, so they are in the user's words.

export const CODE_LENGTH = 6
export const MIN_PASSPHRASE_LENGTH = 12
/** On zxcvbn's scale from 0 to 4. */
export const MIN_PASSPHRASE_SCORE = 3

const EMAIL_MESSAGE = 'Enter an address like name@example.com.'

export const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email(EMAIL_MESSAGE).max(254, EMAIL_MESSAGE))
})

export const codeFormSchema = z.object({
  // A pasted code can hold spaces.
  code: z.string().overwrite((code) => code.replace(/\s/g, '')).regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'Enter the six digits from the e-mail.')
})

export const nameFormSchema = z.object({
  displayName: shortTextSchema.min(1, 'Enter your name.').regex(/^\P{Cc}*$/u, 'Write your name on one line.')
})

export const unlockFormSchema = z.object({
  passphrase: z.string().min(1, 'Enter your passphrase.')
})

/** @param {(passphrase: string) => Promise<number>} scorePassphrase */
export function createPassphraseFormSchema (scorePassphrase) {
  return z
    .object({
      passphrase: z.string()
        .min(MIN_PASSPHRASE_LENGTH, `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`)
        .refine(async (passphrase) => await scorePassphrase(passphrase) >= MIN_PASSPHRASE_SCORE, 'That’s too easy to guess. Add another word or two.'),
      confirmation: z.string()
    })
    .refine(({ passphrase, confirmation }) => passphrase === confirmation, { path: ['confirmation'], message: 'The two passphrases don’t match.' })
}
