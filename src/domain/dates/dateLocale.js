export const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December'
]

const isMonthFirstByLocale = new Map()

/**
 * Returns true if `locale` writes month, day, year.
 * @param {string} [locale] Defaults to the device's locale.
 */
export function isMonthFirstLocale (locale) {
  if (!isMonthFirstByLocale.has(locale)) {
    const sampleText = new Intl.DateTimeFormat(locale).format(new Date(2001, 10, 22))
    isMonthFirstByLocale.set(locale, /^11\D+22/.test(sampleText))
  }
  return isMonthFirstByLocale.get(locale)
}

/** Returns 1 to 12 for a month name or its first three or more letters, otherwise null. */
export function getMonthNumber (word) {
  if (word.length < 3) return null
  const index = MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(word.toLowerCase()))
  return index === -1 ? null : index + 1
}
