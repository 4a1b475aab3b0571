import { MIN_PASSPHRASE_LENGTH, MIN_PASSPHRASE_SCORE } from '../../domain/accountForms.js'

/** zxcvbn's time grows faster than the length, and a longer prefix does not change the verdict. */
const MAX_SCORED_LENGTH = 48

let estimatorPromise

/** The dictionaries are large and needed once per account, so they are not evaluated at start-up. */
async function loadEstimator () {
  const [{ ZxcvbnFactory }, { adjacencyGraphs, dictionary }, { dictionary: englishDictionary }] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
    import('@zxcvbn-ts/language-en')
  ])
  return new ZxcvbnFactory({ graphs: adjacencyGraphs, dictionary: { ...dictionary, ...englishDictionary } })
}

/**
 * Returns how hard `passphrase` is to guess, from 0 to 4. One that is too short never reaches MIN_PASSPHRASE_SCORE.
 * @param {{ email: string, displayName: string }} user An attacker would try the user's own name and address first.
 */
export async function scorePassphrase (passphrase, { email, displayName }) {
  estimatorPromise ??= loadEstimator()
  const userInputs = ['kinleaf', email, displayName, ...`${displayName} ${email}`.split(/[\s@.]+/)]
  const { score } = (await estimatorPromise).check(passphrase.slice(0, MAX_SCORED_LENGTH), userInputs)
  return passphrase.length < MIN_PASSPHRASE_LENGTH ? Math.min(score, MIN_PASSPHRASE_SCORE - 1) : score
}
