const TRY_AGAIN_MESSAGE = 'Someone changed this at the same moment. Please try again.'

export const SHARING_MESSAGES = {
  forbidden: 'You can’t change this. Its owner decides who can edit.',
  already_member: 'They’re already a member, or have been invited.',
  member_limit_exceeded: 'Your plan’s limit of members is reached. Upgrade to invite more people.',
  membership_not_found: 'They’re no longer a member.',
  keys_not_granted: 'This opens once its owner next uses Kinleaf.',
  stale_key_version: TRY_AGAIN_MESSAGE,
  collection_changed: TRY_AGAIN_MESSAGE,
  owner_changed: 'Sharing is paused: this no longer seems to belong to the person who invited you. What you already have is safe.',
  key_version_lowered: 'Sharing is paused: we were offered an old lock that a former member could open. What you already have is safe.',
  wrapped_key_invalid: 'Sharing is paused: the key we were given didn’t come from the owner. What you already have is safe.',
  public_key_changed: 'Sharing is paused: the owner’s security code has changed. Compare it with them under Members.'
}
