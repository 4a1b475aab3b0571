import escapeHtml from 'escape-html'

/** Returns the page to print. The passphrase is written on it by hand, so it never passes through a printer. */
export function createRecoverySheetHtml ({ displayName, email }) {
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><title>Kinleaf recovery sheet</title><style>
  body { max-width: 150mm; margin: 24mm auto; color: #2A2320; font: 13pt/1.5 Georgia, serif; }
  h1 { color: #BF4226; }
  .line { height: 14mm; border-bottom: 1px solid #6B5F58; }
</style></head><body>
  <h1>Kinleaf recovery sheet</h1>
  <p>For the family album of ${escapeHtml(displayName)}. Keep this page with your important papers.</p>
  <h2>E-mail address</h2><p>${escapeHtml(email)}</p>
  <h2>Recovery passphrase</h2><div class="line"></div><div class="line"></div>
  <h2>To open the album on a new phone</h2>
  <ol><li>Install Kinleaf, and sign in with the address above.</li><li>Enter the code that is sent to it.</li><li>Enter the passphrase exactly as it is written here.</li></ol>
  <p>Nobody can reset the passphrase, not even Kinleaf. Anyone who has this page and can read that e-mail can open the album.</p>
</body></html>`
}
