export async function openSearch (page) {
  await page.getByRole('button', { name: 'Search', exact: true }).click()
}

export async function typeQuery (page, queryText) {
  await page.getByRole('searchbox').fill(queryText)
}
