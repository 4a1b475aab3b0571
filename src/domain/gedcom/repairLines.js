const LINE_FEED = 0x0A
const CARRIAGE_RETURN = 0x0D
const SPACE = 0x20
const MAX_PREFIX_BYTE_COUNT = 120
const HEADER_PATTERN = /^(\xEF\xBB\xBF)?\s*0\s+HEAD\b/
/** A space, or the bytes of a no-break space. */
const DELIMITER = '(?: |\\xC2?\\xA0)'
const PREFIX_PATTERN = new RegExp(`^${DELIMITER}*(\\d{1,2})${DELIMITER}+(?:(@[^@]+@)${DELIMITER}+)?(_\\w+|[A-Z][A-Z0-9_]+)(?:${DELIMITER}|$)`)

// One character per byte. That is enough for a line's prefix, which is ASCII in every 8-bit encoding.
const convertToText = (bytes) => String.fromCharCode(...bytes.subarray(0, MAX_PREFIX_BYTE_COUNT))
const convertToBytes = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0))

function splitLines (bytes) {
  const lines = []
  let start = 0
  for (let index = 0; index <= bytes.length; index++) {
    if (index < bytes.length && bytes[index] !== LINE_FEED && bytes[index] !== CARRIAGE_RETURN) continue
    const line = bytes.subarray(start, index).map((byte) => Math.max(byte, SPACE))
    if (line.some((byte) => byte !== SPACE)) lines.push(line)
    start = index + 1
  }
  return lines
}

function joinLines (lines) {
  const bytes = new Uint8Array(lines.reduce((sum, { prefix, value }) => sum + prefix.length + value.length + 1, 0))
  let offset = 0
  for (const { prefix, value } of lines) {
    bytes.set(convertToBytes(prefix), offset)
    bytes.set(value, offset + prefix.length)
    offset += prefix.length + value.length
    bytes[offset++] = LINE_FEED
  }
  return bytes
}

/**
 * Rewrites the line syntax that genealogy programs produce and read-gedcom refuses: blank or indented lines,
 * control characters, raw line breaks in a note, skipped levels and a missing trailer. It decodes nothing.
 * @param {Uint8Array} bytes
 * @returns {{ bytes: Uint8Array, isTruncated: boolean } | null} null if the first line is not a header in an 8-bit encoding.
 */
export function repairLines (bytes) {
  const headerMatch = HEADER_PATTERN.exec(convertToText(bytes))
  if (!headerMatch) return null
  const byteOrderMark = headerMatch[1] ?? ''

  const lines = [{ prefix: `${byteOrderMark}0 HEAD`, value: [] }]
  let parentLevel = 0
  let isTruncated = true
  for (const line of splitLines(bytes.subarray(byteOrderMark.length)).slice(1)) {
    const [prefix = '', levelText, pointer, tag = 'CONT'] = PREFIX_PATTERN.exec(convertToText(line)) ?? []
    if (tag === 'TRLR') {
      isTruncated = false
      break
    }
    const isContinuation = tag === 'CONT' || tag === 'CONC'
    const level = isContinuation ? parentLevel + 1 : Math.min(Number(levelText), parentLevel + 1)
    const recordPointer = pointer && level === 0 ? `${pointer} ` : ''
    lines.push({ prefix: `${level} ${recordPointer}${tag} `, value: line.subarray(prefix.length) })
    if (!isContinuation) parentLevel = level
  }
  lines.push({ prefix: '0 TRLR', value: [] })
  return { bytes: joinLines(lines), isTruncated }
}
