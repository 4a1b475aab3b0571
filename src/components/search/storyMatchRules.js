import { Text as NativeText, StyleSheet } from 'react-native'
import { MatchAnchor, MatchedText } from './SearchMatch.js'

const getNodeText = (node) => node.type === 'text' ? node.content : node.children.map(getNodeText).join('')

/** Rules for react-native-markdown-display that highlight a search match in a story and scroll to it. */
export const STORY_MATCH_RULES = {
  text: (node, children, parents, styles, inheritedStyles) => (
    <NativeText key={node.key} style={[inheritedStyles, styles.text]}><MatchedText text={node.content} /></NativeText>
  ),
  textgroup: (node, children, parents, styles) => (
    <MatchAnchor key={node.key} text={getNodeText(node)} style={anchorStyles.anchor}>
      <NativeText style={styles.textgroup}>{children}</NativeText>
    </MatchAnchor>
  )
}

const anchorStyles = StyleSheet.create({
  anchor: { flexShrink: 1 }
})
