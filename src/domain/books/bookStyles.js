import { COVER_STYLES, FIGURE_GAP, PAGE_MARGINS, PAPER_SIZES, PORTRAIT_SIZE, PRINT_COLORS, RULE_HEIGHT, TEXT_STYLES } from './bookDesign.js'
import { CHART_TEXT_STYLE } from './createCharts.js'

const FONT_DESCRIPTORS = {
  regular: 'font-family: Fraunces',
  italic: 'font-family: Fraunces; font-style: italic',
  semibold: 'font-family: Fraunces; font-weight: 600',
  label: 'font-family: Inter; font-weight: 600'
}

const createFontFace = ([name, base64]) => `@font-face { ${FONT_DESCRIPTORS[name]}; src: url(data:font/ttf;base64,${base64}) }`
const createTextRule = ([name, { fontSize, lineHeight }]) => `.${name} { font-size: ${fontSize}pt; line-height: ${lineHeight}pt }`

/** Returns a book's style sheet. A page is one point shorter than the paper, so that rounding cannot add a blank page. */
export function createStyleSheet ({ paperSize, coverStyle }, fonts) {
  const { width, height } = PAPER_SIZES[paperSize]
  const cover = COVER_STYLES[coverStyle]
  const { paper, text, mutedText, line, tint, card, accent } = PRINT_COLORS
  return `
${Object.entries(fonts).map(createFontFace).join('\n')}
@page { size: ${width}pt ${height}pt; margin: 0 }
* { box-sizing: border-box; margin: 0 }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
body { font-family: Fraunces, serif; font-variant-ligatures: no-common-ligatures; color: ${text}; background: ${paper}; overflow-wrap: anywhere }
p { white-space: pre-line }
b { font-weight: 600 }
.page { position: relative; width: ${width}pt; height: ${height - 1}pt; padding: ${PAGE_MARGINS.top}pt ${PAGE_MARGINS.side}pt ${PAGE_MARGINS.bottom - 1}pt; overflow: hidden }
.page + .page { page-break-before: always }
.centered { display: flex; flex-direction: column; justify-content: center }
footer { position: absolute; left: 0; right: 0; bottom: 34pt; text-align: center; font-size: 10pt; font-style: italic; color: ${mutedText} }
${Object.entries(TEXT_STYLES).map(createTextRule).join('\n')}
.kicker { font-family: Inter, sans-serif; letter-spacing: 0.14em; text-transform: uppercase; color: ${accent} }
.kicker, .name, .longName, .chapter, .title, .subheading, .entryHeading { font-weight: 600 }
.kicker, .name, .longName, .fact, .chapter, .caption { text-align: center }
.fact, .detail, .caption, .quote { font-style: italic; color: ${mutedText} }
.chapter { color: ${accent} }
.listItem { padding-inline-start: ${TEXT_STYLES.listItem.indent}pt; text-indent: -10pt }
.quote { padding-inline-start: ${TEXT_STYLES.quote.indent - 2}pt; border-inline-start: 2pt solid ${accent} }
.row { display: flex; align-items: flex-end }
.row p { max-width: calc(100% - ${TEXT_STYLES.entry.indent}pt) }
.leader { flex: 1; margin: 0 4pt 5pt; border-bottom: 1pt dotted ${line} }
.rule { width: 48pt; height: ${RULE_HEIGHT}pt; margin: 0 auto; border-bottom: 1.5pt solid ${accent} }
img { display: block; width: 100%; height: 100%; object-fit: contain }
.portrait { width: ${PORTRAIT_SIZE.width}pt; height: ${PORTRAIT_SIZE.height}pt; margin: 0 auto; overflow: hidden; border-radius: 85pt 85pt 8pt 8pt; background: ${tint}; color: ${accent}; font-size: 64pt; font-weight: 600; line-height: 210pt; text-align: center }
.portrait img { object-fit: cover }
.missing { display: flex; height: 100%; padding: 8pt; align-items: center; justify-content: center; background: ${card} }
.figures { display: flex }
figure { flex: 1; min-width: 0 }
figure:only-child { min-width: 100% }
figure + figure { margin-left: ${FIGURE_GAP}pt }
figure .caption { margin-top: ${TEXT_STYLES.caption.gap}pt }
.chart { position: relative }
.chart svg { display: block; width: 100%; height: 100%; fill: none; stroke: ${line} }
.card { position: absolute; display: flex; flex-direction: column; justify-content: center; padding: 0 2pt; border: 0.75pt solid ${line}; border-radius: 5pt; background: ${card}; text-align: center; font-size: ${CHART_TEXT_STYLE.fontSize}pt; line-height: ${CHART_TEXT_STYLE.lineHeight}pt }
.card small { font-size: 6pt; white-space: nowrap; color: ${mutedText} }
.cover { background: ${cover.background}; color: ${cover.text}; text-align: center }
.cover::before { content: ''; position: absolute; top: 26pt; right: 26pt; bottom: 26pt; left: 26pt; border: 3pt double; opacity: 0.6 }
.cover .kicker { color: inherit; font-size: 12pt }
.cover h1 { margin: 18pt 0 10pt; font-weight: 600; line-height: 1.15 }
.cover .fact { color: inherit; font-size: 18pt; line-height: 28pt }
.cover img { width: auto; height: auto; max-width: 100%; max-height: 340pt; margin: 0 auto 44pt; border: 7pt solid ${paper} }
.cover .missing { height: 120pt; margin-bottom: 44pt }
`
}
