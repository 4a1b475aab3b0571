/**
 * @typedef {{ text: string, isBold?: boolean, isItalic?: boolean }} Run
 */

/** Upper bounds in ems, for Fraunces and for the system fonts that draw other scripts. The first match applies. */
const CHARACTER_WIDTHS = [
  [/\s/, 0.28],
  [/[ijl.,;:!'’‘]/, 0.34],
  [/[frtI()-]/, 0.48],
  [/[acegsvxyzåäéè]/, 0.57],
  [/[mwæœ]/, 0.96],
  [/[MWÆŒ@%&—…]/, 1.15],
  [/[a-z0-9ß-ÿ"“”·?]/, 0.65],
  [/[ -\u024f]/, 0.86],
  [/\p{Mn}/u, 0],
  [/[\u0590-\u06ff\u0e00-\u0e7f]/, 0.9],
  [/[\u0370-\u052f\u1e00-\u1fff\u2e80-\ud7af]/, 1.15]
]
const DEFAULT_CHARACTER_WIDTH = 1.5
const BOLD_WIDTH_SCALE = 1.06

const widthsByCharacter = new Map()

function getCharacterWidth (character) {
  if (!widthsByCharacter.has(character)) {
    widthsByCharacter.set(character, CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH)
  }
  return widthsByCharacter.get(character)
}

function measureRun ({ text, isBold }) {
  let width = 0
  for (const character of text) width += getCharacterWidth(character)
  return isBold ? width * BOLD_WIDTH_SCALE : width
}

const splitRun = (run, parts) => parts.map((text) => ({ ...run, text }))

/**
 * Breaks `runs` into lines. Widths are overestimated, so a browser needs at most this many lines.
 * @param {Run[]} runs
 * @param {{ fontSize: number, widthScale?: number, indent?: number }} textStyle
 * @returns {Run[][]}
 */
export function wrapText (runs, { fontSize, widthScale = 1, indent = 0 }, width) {
  const maxWidth = (width - indent) / (fontSize * widthScale)
  const lines = []
  let remainingWidth = -1

  function appendRun (run) {
    const runWidth = measureRun(run)
    if (runWidth > remainingWidth) {
      lines.push([])
      remainingWidth = maxWidth
    }
    lines.at(-1).push(run)
    remainingWidth = run.text.endsWith('\n') ? -1 : remainingWidth - runWidth
  }

  for (const word of runs.flatMap((run) => splitRun(run, run.text.match(/[^ \n]+ *\n?| +|\n/g) ?? []))) {
    if (measureRun(word) <= maxWidth) {
      appendRun(word)
    } else {
      // A browser starts an overlong word on a new line, then breaks it between characters.
      remainingWidth = -1
      splitRun(word, [...word.text]).forEach(appendRun)
    }
  }
  return lines
}
