import escapeHtml from 'escape-html'
import { formatConnectorPath } from '../trees/connectorPath.js'
import { PAPER_SIZES, getContentSize } from './bookDesign.js'
import { createStyleSheet } from './bookStyles.js'

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'"
const PIXELS_PER_POINT = 4 / 3

/** Neighbouring runs of one style are joined, so that a word broken into characters is shaped as one. */
function renderLines (lines) {
  return lines.flat()
    .map(({ text, isBold, isItalic }) => `${isBold ? '<b>' : ''}${isItalic ? '<i>' : ''}${escapeHtml(text)}${isItalic ? '</i>' : ''}${isBold ? '</b>' : ''}`)
    .join('')
    .replaceAll('</b><b>', '')
    .replaceAll('</i><i>', '')
}

const renderText = ({ style, lines }) => `<p class="${style}" dir="auto">${renderLines(lines)}</p>`

function renderPhoto (photo, { urisByMediaId }) {
  const uri = urisByMediaId.get(photo.id)
  return uri ? `<img src="${escapeHtml(uri)}" alt="">` : '<div class="missing caption">This photo wasn’t available</div>'
}

function renderChart ({ cards, cardSize, connectors, height }, { book }) {
  const renderPath = (isDashed) => `<path d="${formatConnectorPath(connectors.filter((connector) => connector.isDashed === isDashed))}" stroke-dasharray="${isDashed ? 3 : 0}"/>`
  const renderCard = ({ x, y, name, years, personId }) => `
    <div class="card" style="left: ${x - cardSize.width / 2}pt; top: ${y - cardSize.height / 2}pt; width: ${cardSize.width}pt; height: ${cardSize.height}pt">
      <b dir="auto">${escapeHtml(name)}</b><small>${years && `${years} · `}p.&nbsp;${book.pageNumbersByAnchor.get(personId)}</small>
    </div>`
  const { width } = getContentSize(book.options.paperSize)
  return `<div class="chart" style="height: ${height}pt"><svg viewBox="0 0 ${width} ${height}">${renderPath(false)}${renderPath(true)}</svg>${cards.map(renderCard).join('')}</div>`
}

const RENDERERS_BY_TYPE = {
  text: renderText,
  chart: renderChart,
  rule: () => '<div class="rule"></div>',
  entry: (block, { book }) => `<div class="row ${block.style}">${renderText(block)}<span class="leader"></span>${book.pageNumbersByAnchor.get(block.targetAnchor)}</div>`,
  portrait: ({ photos: [photo], name: [initial] }, context) => `<div class="portrait">${photo ? renderPhoto(photo, context) : escapeHtml(initial)}</div>`,
  figures: ({ photos, ratios, captions, captionHeight, height }, context) => `<div class="figures">${photos.map((photo, index) => `
    <figure style="flex-grow: ${ratios[index]}"><div style="height: ${height - captionHeight}pt">${renderPhoto(photo, context)}</div>${captions[index].height > 0 ? renderText(captions[index]) : ''}</figure>`).join('')}</div>`
}

function getCoverFontSize (title) {
  if (title.length > 70) return 18
  return title.length > 24 ? 30 : 46
}

function renderCover ({ photos, cover }, context) {
  const { kindLabel, subtitle, options: { title } } = context.book
  return `<section class="page cover centered">
    ${photos.map((photo) => renderPhoto(photo, context)).join('')}
    <p class="kicker">${kindLabel}</p>
    <h1 dir="auto" style="font-size: ${getCoverFontSize(title)}pt">${escapeHtml(title)}</h1>
    <p class="fact">${subtitle}</p><p class="fact">${cover.volumeLabel}</p>
  </section>`
}

function renderPage (page, context) {
  if (page.cover) return renderCover(page, context)
  const isProfileOnly = page.blocks.at(-1).type === 'rule'
  const blocks = page.blocks.map((block) => `<div style="padding-top: ${block.gap}pt">${RENDERERS_BY_TYPE[block.type](block, context)}</div>`)
  return `<section class="page${isProfileOnly ? ' centered' : ''}">${blocks.join('\n')}<footer>${page.number}</footer></section>`
}

/**
 * Returns a self-contained HTML document of `pages`, for both the printer and the preview.
 * @param {import('./layoutBook.js').Page[]} pages
 * @param {object} context
 * @param {import('./layoutBook.js').Book} context.book
 * @param {Record<string, string>} context.fonts
 * @param {Map<string, string>} context.urisByMediaId Data URIs. A photo without one is marked as unavailable.
 * @param {number} [context.previewWidth] Scales the page to this many pixels.
 */
export function renderPages (pages, context) {
  const { book: { options }, fonts, previewWidth } = context
  const scale = previewWidth / (PAPER_SIZES[options.paperSize].width * PIXELS_PER_POINT)
  const previewStyle = previewWidth ? `html { overflow: hidden } .page { position: fixed; transform: scale(${scale}); transform-origin: 0 0 }` : ''
  return `<!DOCTYPE html>
<html lang="en"><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<title>${escapeHtml(options.title)}</title>
<style>${createStyleSheet(options, fonts)}${previewStyle}</style>
</head><body>${pages.map((page) => renderPage(page, context)).join('\n')}</body></html>`
}
