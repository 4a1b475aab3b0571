/** Answers each round of Match with the name that `chooseName(index)` returns, and returns the URIs of the faces that were shown. */
export async function playMatch (page, chooseName) {
  const pictureUris = []
  for (let index = 0; index < 10; index++) {
    await page.getByText(`Face ${index + 1} of 10`).waitFor()
    pictureUris.push(await page.getByRole('img', { name: 'The face to name' }).locator('img').first().getAttribute('src'))
    await page.getByRole('button', { name: chooseName(index) }).first().click()
    await page.getByRole('button', { name: index < 9 ? 'Next face' : 'See results' }).click()
  }
  return pictureUris
}
