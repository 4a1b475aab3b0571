import { View } from 'react-native'
import { TREE_MESSAGES } from '../../../components/errorMessages/trees.js'
import { Button, Card, showToast, Text } from '../../../components/ui/index.js'
import { useAction, useConfirm, useLibrary } from '../../../hooks/index.js'
import { useStyles } from '../../../theme/index.js'
import { describeRecord, listDifferences } from '../entityDescriptions.js'
import { FieldComparison } from './FieldComparison.js'

const DISCARD_VERSION_CONFIRMATION = {
  title: 'Discard the other version?',
  message: 'It can’t be brought back.',
  confirmLabel: 'Discard',
  isDestructive: true
}

const RESTORE_VERSION_CONFIRMATION = {
  title: 'Restore the other version?',
  message: 'It replaces the current one on all your devices.',
  confirmLabel: 'Restore'
}

/** Restoring a link that breaks a rule of its tree would only be refused again. */
const breaksRelationRule = (reason) => Object.hasOwn(TREE_MESSAGES, reason)

function getExplanation ({ reason, currentRecord }) {
  if (breaksRelationRule(reason)) return `The tree was changed elsewhere first. ${TREE_MESSAGES[reason]({})}`
  if (reason !== 'conflict' && reason !== 'deleted') return 'This change couldn’t be saved, so we kept it for you.'
  return currentRecord ? 'Changed in two places at once. We kept both.' : 'Deleted in one place while it was being changed in another.'
}

/** An edit that lost a conflict or was refused, beside the current record. */
export function OtherVersionCard ({ otherVersion, personNamesById }) {
  const styles = useStyles(createStyles)
  const { otherVersions } = useLibrary()
  const confirm = useConfirm()
  const { label, title } = describeRecord(otherVersion, personNamesById)
  const isDeleted = otherVersion.currentRecord === null

  const { run: restoreVersion, isPending: isRestoring } = useAction(async () => {
    if (!isDeleted && !await confirm(RESTORE_VERSION_CONFIRMATION)) return
    await otherVersions.restoreOtherVersion(otherVersion)
    showToast('Other version restored.')
  })
  const { run: discardVersion } = useAction(async () => {
    if (await confirm(DISCARD_VERSION_CONFIRMATION)) await otherVersions.discardOtherVersion(otherVersion)
  })

  return (
    <Card style={styles.card}>
      <View>
        <Text variant='name' numberOfLines={2}>{title || label}</Text>
        <Text variant='secondary'>{getExplanation(otherVersion)}</Text>
      </View>
      {listDifferences(otherVersion, personNamesById).map((difference) => (
        <FieldComparison key={difference.label} {...difference} isDeleted={isDeleted} />
      ))}
      <View style={styles.buttons}>
        <Button variant='secondary' label='Discard' isCompact onPress={discardVersion} style={styles.button} />
        {!breaksRelationRule(otherVersion.reason) && <Button label='Restore' isCompact isLoading={isRestoring} onPress={restoreVersion} style={styles.button} />}
      </View>
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.md, marginBottom: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  button: { flexGrow: 1 }
})
