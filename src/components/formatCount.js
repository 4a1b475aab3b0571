/** Returns "1 change" or "1,200 changes". */
export function formatCount (count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`
}
