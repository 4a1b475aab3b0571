import { useCopyLink } from '../../../components/sharing/useCopyLink.js'
import { IconButton } from '../../../components/ui/index.js'
import { useAction, useActionMenu, useConfirm, useGoBack, useLibrary } from '../../../hooks/index.js'

/** @param {{ entity: 'post' | 'comment', entry: import('../../../services/sharing/threadsService.js').Comment, onEdit: () => void }} props */
export function EntryMenuButton ({ entity, entry, onEdit }) {
  const { threads } = useLibrary()
  const confirm = useConfirm()
  const copyLink = useCopyLink()
  const goBack = useGoBack()
  const openActionMenu = useActionMenu()

  const deleteEntry = useAction(async () => {
    if (!await confirm({ title: `Delete this ${entity}?`, message: 'It is removed for all members.', confirmLabel: 'Delete', isDestructive: true })) return
    await threads.deleteEntry(entity, entry.id)
    if (entity === 'post') goBack()
  })

  const actions = [
    entity === 'post' && { label: 'Copy link', icon: 'link-outline', onPress: () => copyLink.run(`/post/${entry.id}`) },
    entry.canEdit && { label: 'Edit', icon: 'create-outline', onPress: onEdit },
    entry.canDelete && { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteEntry.run }
  ].filter(Boolean)

  if (actions.length === 0) return null
  return <IconButton variant='plain' icon='ellipsis-horizontal' label={`Options for ${entry.author.name}’s ${entity}`} onPress={() => openActionMenu({ actions })} />
}
