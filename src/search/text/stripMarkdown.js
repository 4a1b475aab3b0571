const SYNTAX_PATTERN = /[\n*_~`[<>#|&\\]|:\/\/|^\s*(?:[-+]|\d+[.)])\s/

// Each repetition is bounded or excludes its own opening character, so a long story cannot cause quadratic backtracking.
const REPLACEMENTS = [
  [/^ {0,3}\[[^\]\n]+\]:.*$/gm, ''],
  [/!?\[([^[\]]*)\](?:\((?:[^()\n]|\([^()\n]*\))*\)|\[[^[\]\n]*\])/g, '$1'],
  [/<?https?:\/\/[^\s>]+>?/g, ' '],
  [/<\/?[a-z][a-z0-9]*(?: [^<>\n]*)?\/?>/gi, ' '],
  [/^ {0,3}(?:```|~~~).*$/gm, ''],
  [/^[ \t]*(?:(?:>|#{1,6} |[-+*] (?:\[[ x]\] )?|\d{1,2}[.)] )[ \t]*)+/gm, ''],
  [/^[-=|: \t]{3,}$/gm, ''],
  [/\\([^\w\s])/g, '$1'],
  [/\*+|~~|`+|\b_+|_{1,3}\b/g, ''],
  [/&amp;/g, '&'],
  [/(?:&nbsp;|[\s|])+/g, ' ']
]

/**
 * Returns the words that a reader sees, on one line, without link addresses.
 * It runs for each result of each keystroke, where a full Markdown parser costs more than the search.
 */
export function stripMarkdown (markdown) {
  if (!SYNTAX_PATTERN.test(markdown)) return markdown
  return REPLACEMENTS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), markdown).trim()
}
