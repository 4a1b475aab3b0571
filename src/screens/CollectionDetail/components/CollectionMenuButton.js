import { useRouter } from 'expo-router'
import { ActivityIndicator } from 'react-native'
import { useCopyLink } from '../../../components/sharing/useCopyLink.js'
import { IconButton } from '../../../components/ui/index.js'
import { useAction, useActionMenu, useConfirm, useGoBack, useLibrary } from '../../../hooks/index.js'
import { useTheme } from '../../../theme/index.js'

/** Returns how the user ends their part in `collection`. */
function getEnding ({ kind, role, details: { name } }) {
  if (role !== 'owner') return { label: 'Leave', title: `Leave ${name}?`, message: 'It is removed from your devices. Anything you added or wrote stays in your own library.' }
  if (kind === 'tree') return { label: 'Stop sharing', title: `Stop sharing ${name}?`, message: 'You keep the whole tree. Members lose access, and each keeps what they wrote.' }
  return { label: 'Delete collection', title: `Delete ${name}?`, message: 'You keep all your memories. Members lose access, and each keeps what they added or wrote.' }
}

export function CollectionMenuButton ({ collection }) {
  const router = useRouter()
  const { colors } = useTheme()
  const { collections, members } = useLibrary()
  const confirm = useConfirm()
  const copyLink = useCopyLink()
  const goBack = useGoBack()
  const openActionMenu = useActionMenu()
  const { id, role } = collection
  const { label, ...confirmation } = getEnding(collection)

  const endMembership = useAction(async () => {
    if (!await confirm({ ...confirmation, confirmLabel: label, isDestructive: true })) return
    await (role === 'owner' ? collections.deleteCollection(id) : members.leaveCollection(id))
    goBack()
  })

  const actions = [
    { label: 'Copy link', icon: 'link-outline', onPress: () => copyLink.run(`/collection/${id}`) },
    { label: 'Make a book', icon: 'book-outline', onPress: () => router.push(`/book/collection/${id}`) },
    role === 'owner' && { label: 'Name and cover', icon: 'create-outline', onPress: () => router.push(`/collection/${id}/edit`) },
    { label, icon: role === 'owner' ? 'trash-outline' : 'exit-outline', isDestructive: true, onPress: endMembership.run }
  ].filter(Boolean)

  if (endMembership.isPending) return <ActivityIndicator aria-label='Working' color={colors.primary} />
  return <IconButton icon='ellipsis-horizontal' label='Collection options' onPress={() => openActionMenu({ actions })} />
}
