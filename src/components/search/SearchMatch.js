import { createContext, useCallback, useContext, useRef } from 'react'
import { ScrollView, View } from 'react-native'
import { HighlightedText } from './HighlightedText.js'
import { useSearchMatch } from './useSearchMatch.js'

// Shows where a search result matched, on the screen that the result opened.

const VISIBLE_LEAD_HEIGHT = 160

const RevealMatchContext = createContext(null)

/** A ScrollView that scrolls to its topmost MatchAnchor, until the user scrolls. */
export function MatchScrollView (props) {
  const scrollViewRef = useRef(null)
  const topmostOffsetRef = useRef(Infinity)

  const revealMatch = useCallback((anchor, heightFraction) => {
    anchor.measureLayout(scrollViewRef.current.getInnerViewRef(), (left, top, width, height) => {
      const offset = top + height * heightFraction
      if (offset >= topmostOffsetRef.current) return
      topmostOffsetRef.current = offset
      scrollViewRef.current?.scrollTo({ y: Math.max(offset - VISIBLE_LEAD_HEIGHT, 0), animated: false })
    })
  }, [])

  return (
    <RevealMatchContext value={revealMatch}>
      <ScrollView ref={scrollViewRef} onScrollBeginDrag={() => { topmostOffsetRef.current = -Infinity }} {...props} />
    </RevealMatchContext>
  )
}

/** Wraps the block that shows `text`. Nested text has no layout of its own, so the line is estimated from the match's index. */
export function MatchAnchor ({ text, style, children }) {
  const revealMatch = useContext(RevealMatchContext)
  const anchorRef = useRef(null)
  const matchIndex = useSearchMatch().findMainIndex(text)
  if (matchIndex === null || !revealMatch) return children
  return <View ref={anchorRef} onLayout={() => revealMatch(anchorRef.current, matchIndex / text.length)} style={style}>{children}</View>
}

/** Renders `text` with the match marked. Put it inside a Text. */
export function MatchedText ({ text }) {
  return <HighlightedText text={text} ranges={useSearchMatch().findRanges(text)} />
}
