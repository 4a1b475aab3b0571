import { ErrorInvalidFileType, ErrorParse, ErrorUnsupportedCharset, parseGedcom } from 'read-gedcom'
import { KinleafError } from '../errors.js'
import { MAX_GEDCOM_BYTE_COUNT } from '../limits.js'
import { convertUnicode } from './convertUnicode.js'
import { repairLines } from './repairLines.js'

const TRUNCATION_WARNING = { code: 'file_truncated', message: 'The file stops before its end, so people or links may be missing. Try exporting it again.' }

export function assertGedcomSizeAllowed (byteCount) {
  if (byteCount > MAX_GEDCOM_BYTE_COUNT) throw new KinleafError('gedcom_too_large', `byteCount ${byteCount} is above ${MAX_GEDCOM_BYTE_COUNT}`)
}

/** The library's messages quote the file, so they are not passed on. */
function convertParseError (error) {
  if (error instanceof ErrorInvalidFileType) return new KinleafError('gedcom_invalid', 'the file does not start with "0 HEAD"')
  if (error instanceof ErrorUnsupportedCharset) return new KinleafError('gedcom_encoding_unsupported', `charset ${error.charset} is not supported`)
  return new KinleafError('gedcom_damaged', `the syntax is invalid at lineNumber ${error.lineNumber}`, { lineNumber: error.lineNumber })
}

function parseBytes (bytes) {
  try {
    return { records: parseGedcom(new Uint8Array(bytes).buffer, { noIndex: true }).children }
  } catch (error) {
    if (!(error instanceof ErrorParse)) throw error
    return { error: convertParseError(error) }
  }
}

/**
 * Throws `gedcom_too_large`, `gedcom_invalid`, `gedcom_encoding_unsupported` or `gedcom_damaged`.
 * @param {Uint8Array} bytes
 * @returns {{ records: import('./gedcomNodes.js').GedcomNode[], warnings: import('../imports/importDraft.js').ImportWarning[] }}
 */
export function parseRecords (bytes) {
  assertGedcomSizeAllowed(bytes.length)
  const convertedBytes = convertUnicode(bytes)
  const strictResult = parseBytes(convertedBytes)
  const repairedFile = strictResult.error && repairLines(convertedBytes)
  const { records, error } = repairedFile ? parseBytes(repairedFile.bytes) : strictResult
  if (error) throw strictResult.error
  return { records, warnings: repairedFile?.isTruncated ? [TRUNCATION_WARNING] : [] }
}
