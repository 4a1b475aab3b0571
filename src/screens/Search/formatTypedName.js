/** Search is typed in lower case, so "greta holm" becomes "Greta Holm". Text that has capitals stays as typed. */
export function formatTypedName (queryText) {
  const name = queryText.replace(/["“”]/g, '').trim()
  return name === name.toLowerCase() ? name.replace(/(?:^|[\s-])\S/g, (start) => start.toUpperCase()) : name
}
