import MarkdownIt from 'markdown-it'

// Only tokens are read, so no HTML, link or image of a story reaches the page.
const parser = new MarkdownIt({ html: false }).disable('table')

/** @returns {import('./wrapText.js').Run[]} */
function convertInlineTokens (tokens) {
  const runs = []
  const depths = { strong: 0, em: 0 }
  for (const { type, tag, nesting, content } of tokens) {
    if (tag in depths) depths[tag] += nesting
    const text = type.endsWith('break') ? '\n' : content
    if (text) runs.push({ text, isBold: depths.strong > 0, isItalic: depths.em > 0 })
  }
  return runs
}

/** Returns the paragraphs of a Markdown `body`, each as `{ style, runs }` with a key of TEXT_STYLES. */
export function parseStory (body) {
  const paragraphs = []
  const openTags = []
  let marker = ''

  function getStyle () {
    if (/^h\d$/.test(openTags.at(-1))) return 'subheading'
    if (openTags.includes('li')) return 'listItem'
    return openTags.includes('blockquote') ? 'quote' : 'body'
  }

  for (const token of parser.parse(body, {})) {
    if (token.nesting === 1) openTags.push(token.tag)
    if (token.nesting === -1) openTags.pop()
    if (token.type === 'list_item_open') marker = token.info ? `${token.info}. ` : '• '
    if (token.type === 'hr') paragraphs.push({ style: 'caption', runs: [{ text: '* * *' }] })
    if (token.content) {
      const runs = token.children ? convertInlineTokens(token.children) : [{ text: token.content.trimEnd() }]
      paragraphs.push({ style: getStyle(), runs: [{ text: marker }, ...runs] })
      marker = ''
    }
  }
  return paragraphs
}
