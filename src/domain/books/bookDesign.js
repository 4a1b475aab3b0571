// The layout and the style sheet both read these values. Lengths are in points.

export const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } }
export const PAGE_MARGINS = { top: 60, side: 66, bottom: 70 }

export const PRINT_COLORS = { paper: '#FFFFFF', text: '#2A2320', mutedText: '#6B5F58', line: '#C9BBAE', tint: '#FCECE5', card: '#FBF8F4', accent: '#BF4226' }

export const COVER_STYLES = {
  coral: { label: 'Coral', background: '#BF4226', text: '#FFF8F0' },
  forest: { label: 'Forest', background: '#1D5249', text: '#F8F1E0' },
  midnight: { label: 'Midnight', background: '#232F4B', text: '#F6E9CF' },
  linen: { label: 'Linen', background: '#F3EADB', text: '#4A3528' }
}

/** `gap` is the space above a block. `widthScale` allows for a bolder or spaced face. */
export const TEXT_STYLES = {
  kicker: { fontSize: 10, lineHeight: 16, gap: 0, widthScale: 1.5 },
  name: { fontSize: 32, lineHeight: 40, gap: 18, widthScale: 1.06 },
  longName: { fontSize: 18, lineHeight: 24, gap: 18, widthScale: 1.06 },
  fact: { fontSize: 14, lineHeight: 21, gap: 2 },
  chapter: { fontSize: 28, lineHeight: 56, gap: 28, widthScale: 1.06 },
  title: { fontSize: 18, lineHeight: 24, gap: 26, widthScale: 1.06 },
  detail: { fontSize: 11, lineHeight: 17, gap: 2 },
  subheading: { fontSize: 14, lineHeight: 21, gap: 12, widthScale: 1.06 },
  body: { fontSize: 13, lineHeight: 20, gap: 8 },
  listItem: { fontSize: 13, lineHeight: 20, gap: 4, indent: 16 },
  quote: { fontSize: 13, lineHeight: 20, gap: 8, indent: 16 },
  caption: { fontSize: 10.5, lineHeight: 15, gap: 6 },
  entryHeading: { fontSize: 14, lineHeight: 20, gap: 10, widthScale: 1.06, indent: 40 },
  entry: { fontSize: 12, lineHeight: 18, gap: 2, indent: 40 }
}

export const PORTRAIT_SIZE = { width: 170, height: 196, gap: 16 }
export const RULE_HEIGHT = 18
export const FIGURE_GAP = 16

export function getContentSize (paperSize) {
  const { width, height } = PAPER_SIZES[paperSize]
  return { width: width - 2 * PAGE_MARGINS.side, height: height - PAGE_MARGINS.top - PAGE_MARGINS.bottom }
}
