// read-gedcom 0.3.2 garbles UTF-16 above U+00FF, and four-byte UTF-8 such as emoji. It does decode
// CESU-8, which encodes each UTF-16 unit on its own, so Unicode files are handed over in that form.

const UTF8_BYTE_ORDER_MARK = [0xEF, 0xBB, 0xBF]

/** @param {(index: number) => number} getUnit */
function encodeCesu8 (unitCount, getUnit) {
  const bytes = new Uint8Array(UTF8_BYTE_ORDER_MARK.length + unitCount * 3)
  bytes.set(UTF8_BYTE_ORDER_MARK)
  let byteCount = UTF8_BYTE_ORDER_MARK.length
  for (let index = 0; index < unitCount; index++) {
    const unit = getUnit(index)
    if (unit >= 0x800) {
      bytes[byteCount++] = 0xE0 | unit >> 12
      bytes[byteCount++] = 0x80 | unit >> 6 & 0x3F
    } else if (unit >= 0x80) {
      bytes[byteCount++] = 0xC0 | unit >> 6
    }
    bytes[byteCount++] = unit < 0x80 ? unit : 0x80 | unit & 0x3F
  }
  return bytes.subarray(0, byteCount)
}

/** Returns UTF-16 or valid UTF-8 as CESU-8, and any other bytes unchanged. @param {Uint8Array} bytes */
export function convertUnicode (bytes) {
  const isLittleEndian = bytes[0] === 0xFF && bytes[1] === 0xFE
  if (isLittleEndian || (bytes[0] === 0xFE && bytes[1] === 0xFF)) {
    const view = new DataView(bytes.buffer, bytes.byteOffset + 2)
    return encodeCesu8(Math.floor(bytes.length / 2) - 1, (index) => view.getUint16(index * 2, isLittleEndian))
  }
  if (bytes.every((byte) => byte < 0x80)) return bytes
  const text = new TextDecoder().decode(bytes)
  const isValidUtf8 = !text.includes('\uFFFD')
  return isValidUtf8 ? encodeCesu8(text.length, (index) => text.charCodeAt(index)) : bytes
}
