import { useLocalSearchParams } from 'expo-router'
import { useMemo } from 'react'
import { createTextMatcher } from '../../search/results/textMatcher.js'

/** Returns the route parameters that make a result's screen show the match of `snippet`. */
export function createMatchParams (snippet) {
  const matchedTexts = snippet.ranges.map(({ start, end }) => snippet.text.slice(start, end))
  // The longest is the least likely to occur earlier too, so the screen scrolls to it.
  return { matchField: snippet.fieldName, matchText: matchedTexts.sort((text, otherText) => otherText.length - text.length).join('\n') }
}

/** Reads the parameters of `createMatchParams`. Without them nothing matches. */
export function useSearchMatch () {
  const { matchField, matchText = '' } = useLocalSearchParams()
  return useMemo(() => ({ fieldName: matchField, ...createTextMatcher(String(matchText).split('\n')) }), [matchField, matchText])
}
