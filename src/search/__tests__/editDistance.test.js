import getEditDistance from 'damerau-levenshtein'
import fc from 'fast-check'
import { isWithinEdits } from '../text/editDistance.js'

test('agrees with a distance matrix for one and two edits', () => {
  const termArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), minLength: 1, maxLength: 6 })

  fc.assert(fc.property(termArbitrary, termArbitrary, fc.constantFrom(1, 2), (term, otherTerm, maxEditCount) => {
    expect(isWithinEdits(term, otherTerm, maxEditCount)).toBe(getEditDistance(term, otherTerm).steps <= maxEditCount)
  }), { seed: 1, numRuns: 5000 })
})
