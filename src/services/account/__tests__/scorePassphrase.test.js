import { MIN_PASSPHRASE_SCORE } from '../../../domain/accountForms.js'
import { scorePassphrase } from '../scorePassphrase.js'

const user = { email: 'maja@example.org', displayName: 'Maja' }

test('scores one long English word below the minimum', async () => {
  expect(await scorePassphrase('responsibilities', user)).toBeLessThan(MIN_PASSPHRASE_SCORE)
})

test('accepts several unrelated words', async () => {
  expect(await scorePassphrase('seven herons cross the quiet lake', user)).toBeGreaterThanOrEqual(MIN_PASSPHRASE_SCORE)
})
