import { useRouter } from 'expo-router'
import { RoleBadge } from '../../../components/sharing/RoleBadge.js'
import { Avatar, ListRow, showToast } from '../../../components/ui/index.js'
import { getMemberName } from '../../../domain/sharing/sharingText.js'
import { useAction, useActionMenu, useConfirm, useLibrary } from '../../../hooks/index.js'

function getStatusText ({ problem, state, keyVersion, email }) {
  if (problem === 'unexpected_member') return 'You didn’t invite them, so they have been given no key.'
  if (problem === 'public_key_changed') return 'Their security code changed. Compare it before they get anything new.'
  if (state === 'active') return email
  if (state === 'removed') return 'Has left'
  return keyVersion > 0 ? 'Invited, and hasn’t answered yet' : 'Invited, and hasn’t joined Kinleaf yet'
}

export function MemberRow ({ collection, member, onVerify }) {
  const router = useRouter()
  const { chats, members, userId } = useLibrary()
  const confirm = useConfirm()
  const openActionMenu = useActionMenu()
  const name = getMemberName(member)
  const isSelf = member.userId === userId
  const isOwner = collection.role === 'owner' && !collection.isDirect
  const hasRoles = collection.kind !== 'chat'
  const otherRole = member.role === 'editor' ? 'viewer' : 'editor'
  const removalLabel = member.state === 'active' ? 'Remove' : 'Cancel invitation'

  const changeRole = useAction(() => members.changeRole(collection.id, member, otherRole))
  const openChat = useAction(async () => router.push(`/chat/${await chats.openDirectChat(member.email)}`))
  const removeMember = useAction(async () => {
    const message = 'They lose access, and the lock is changed so that they can’t read anything new.'
    if (!await confirm({ title: `Remove ${name}?`, message, confirmLabel: 'Remove', isDestructive: true })) return
    await members.removeMember(collection.id, member)
    showToast(`${name} was removed`)
  })

  const actions = [
    member.state === 'active' && !collection.isDirect && { label: 'Send a message', icon: 'chatbubble-ellipses-outline', onPress: openChat.run },
    isOwner && hasRoles && { label: otherRole === 'editor' ? 'Make an editor' : 'Make a viewer', icon: 'swap-horizontal', onPress: changeRole.run },
    member.publicKey && { label: 'Compare security code', icon: 'shield-checkmark-outline', onPress: onVerify },
    isOwner && { label: removalLabel, icon: 'person-remove-outline', isDestructive: true, onPress: removeMember.run }
  ].filter(Boolean)

  return (
    <ListRow
      leading={<Avatar id={member.userId ?? member.email} name={name} />}
      title={isSelf ? `${name} (you)` : name}
      subtitle={getStatusText(member)}
      tone={member.problem ? 'error' : undefined}
      trailing={(hasRoles || (member.role === 'owner' && !collection.isDirect)) && <RoleBadge role={member.role} />}
      onPress={isSelf ? undefined : () => openActionMenu({ title: name, actions })}
    />
  )
}
