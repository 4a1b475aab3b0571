const NOUNS_BY_KIND = { tree: 'a family tree', memories: 'a collection of memories', chat: 'a conversation' }

/** The collection's name is encrypted, and the link holds only its id. */
export function createInvitationMail ({ email, inviter, collection }) {
  return {
    to: email,
    subject: 'You have an invitation on Kinleaf',
    text: [
      `${inviter.displayName ?? 'Someone'} (${inviter.email}) has invited you to ${NOUNS_BY_KIND[collection.kind]} on Kinleaf.`,
      'Kinleaf is a private app for a family’s people, stories and photos. Install it on your phone and sign in with this e-mail address. The invitation will be waiting.',
      `If you have Kinleaf already: kinleaf://${collection.kind === 'chat' ? 'chat' : 'collection'}/${collection.id}`,
      'If you don’t know the sender, you can ignore this message.'
    ].join('\n\n')
  }
}
