export async function synchronizeAll (...libraries) {
  for (const library of libraries) await library.sync.synchronize()
}

/** Invites the user of the library `member`, who accepts. Both are synced afterwards. */
export async function addMember (owner, collectionId, member, role = 'viewer') {
  await owner.members.inviteMember(collectionId, { email: member.account.getUser().email, role })
  await member.members.acceptInvitation(collectionId)
  await owner.sync.synchronize()
}

/** Returns the Member that `owner` sees for the user of the library `member`. */
export function findMember (owner, collectionId, member) {
  return owner.directory.getCollection(collectionId).members.find(({ userId }) => userId === member.userId)
}
