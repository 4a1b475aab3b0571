/**
 * Orders comments so that each is followed by its replies, and gives each its `depth`.
 * A reply whose parent is missing, or was written later than it, stands at the top level.
 * @param {{ id: string, parentCommentId: string | null }[]} comments Oldest first.
 */
export function nestComments (comments) {
  const repliesById = new Map([[null, []]])
  for (const comment of comments) {
    repliesById.get(repliesById.has(comment.parentCommentId) ? comment.parentCommentId : null).push(comment)
    repliesById.set(comment.id, [])
  }

  const orderedComments = []
  const getStackEntries = (parentId, depth) => repliesById.get(parentId).map((comment) => ({ ...comment, depth })).reverse()
  const stack = getStackEntries(null, 0)
  while (stack.length > 0) {
    const comment = stack.pop()
    orderedComments.push(comment)
    stack.push(...getStackEntries(comment.id, comment.depth + 1))
  }
  return orderedComments
}
