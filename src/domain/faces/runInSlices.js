const SLICE_DURATION_MS = 8

/**
 * Runs a generator, and lets the event loop turn between slices so that touches are still handled.
 * @param {Generator} steps Each `yield` is a point where the work may pause.
 * @param {{ timeoutMs?: number }} [options] Past `timeoutMs` the work is abandoned, with `done` false.
 * @returns {Promise<{ done: boolean, value: any }>}
 */
export async function runInSlices (steps, { timeoutMs = Infinity } = {}) {
  const deadline = Date.now() + timeoutMs
  while (true) {
    const sliceEnd = Date.now() + SLICE_DURATION_MS
    let step = steps.next()
    while (!step.done && Date.now() < sliceEnd) step = steps.next()
    if (step.done || Date.now() >= deadline) return step
    await new Promise((resolve) => setTimeout(resolve, 0))
  }
}
