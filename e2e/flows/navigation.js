/** Opens an entry of the drawer, from a tab or from another drawer screen. */
export async function openDrawerEntry (page, label) {
  await page.getByRole('button', { name: 'Open menu' }).click()
  await page.getByRole('navigation').getByRole('button', { name: label, exact: true }).click()
}

/** Presses a button of the open confirmation dialog. */
export async function answerDialog (page, label) {
  await page.getByRole('alertdialog').getByRole('button', { name: label, exact: true }).click()
}
