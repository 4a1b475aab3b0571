/** Returns an array that collects the page's uncaught errors, console errors and warnings from now on. */
export function collectConsoleProblems (page) {
  const problems = []
  page.on('pageerror', (error) => problems.push(error.message))
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) problems.push(message.text())
  })
  return problems
}
