import { createSignedInDevice } from './renderScreen.js'
import { addMember } from './sharing.js'

/** Returns the devices of Maja, who owns the collection "Summers" with the memory "Picnic" and one post, and of Nils. Without `role`, he is only invited. */
export async function createSharedDevices (role) {
  const owner = await createSignedInDevice({ displayName: 'Maja Lind' })
  const member = await createSignedInDevice({ server: owner.server, displayName: 'Nils Lind' })
  const { collections, members, memories, threads } = owner.library
  const collectionId = await collections.createCollection({ name: 'Summers' })
  await collections.addMemories(collectionId, [await memories.saveMemory({ title: 'Picnic' })])
  const postId = await threads.createPost(collectionId, { body: 'Which summer was this?' })
  if (role) await addMember(owner.library, collectionId, member.library, role)
  else await members.inviteMember(collectionId, { email: member.email, role: 'viewer' })
  await member.library.sync.synchronize()
  return { owner, member, collectionId, postId }
}
