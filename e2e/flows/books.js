import { extractText } from 'unpdf'

/** Runs in the page. Returns the numbers of the pages whose content passes a margin. */
function listOverflowingPages () {
  return [...document.querySelectorAll('.page')].flatMap((page, index) => {
    const bottom = page.getBoundingClientRect().bottom - parseFloat(window.getComputedStyle(page).paddingBottom)
    const isOutside = (element) => element.getBoundingClientRect().bottom > bottom + 1 || element.scrollWidth > element.clientWidth + 1
    return [...page.querySelectorAll('p, h1, figure, .card')].some(isOutside) ? [index + 1] : []
  })
}

/** Prints `html` to `path` with Chromium. Returns the text of each page of the PDF, and what the layout got wrong. */
export async function printBook (browser, html, path) {
  const page = await browser.newPage({ isMobile: false })
  await page.setContent(html)
  const overflowingPageNumbers = await page.evaluate(listOverflowingPages)
  const pdfBytes = await page.pdf({ path, preferCSSPageSize: true })
  await page.close()
  const { text } = await extractText(new Uint8Array(pdfBytes))
  return {
    overflowingPageNumbers,
    pageTexts: text.map((pageText) => pageText.replace(/\s+/g, ' ')),
    jpegCount: pdfBytes.toString('latin1').split('/DCTDecode').length - 1
  }
}
