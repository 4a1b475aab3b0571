export const IMPORT_MESSAGES = {
  chart_empty: 'We couldn’t find any names in that photo. Lay the chart flat in good light, and fill the picture with it. Printed names work best.',
  contacts_empty: 'There are no contacts on this phone.',
  gedcom_invalid: 'This isn’t a GEDCOM file. Export your tree as GEDCOM (.ged) from the other program. If it comes as a ZIP, unpack it first.',
  gedcom_damaged: ({ lineNumber }) => `This GEDCOM file is damaged${lineNumber ? ` at line ${lineNumber}` : ''}. Try exporting it again.`,
  gedcom_encoding_unsupported: 'This GEDCOM file uses a character set that Kinleaf can’t read. Export it again as UTF-8.',
  gedcom_empty: 'This GEDCOM file has no people in it.',
  gedcom_too_large: 'This file is larger than 50 MB, the most Kinleaf can import. Export one branch at a time.',
  gedcom_too_many_people: ({ personCount }) => `This file has ${personCount.toLocaleString()} people, and Kinleaf imports up to 50,000 at once. Export one branch at a time.`,
  import_running: 'Another import is still running. Try again when it has finished.'
}
