import { useState } from 'react'
import { View } from 'react-native'
import { z } from 'zod'
import { getMemberName } from '../../domain/sharing/sharingText.js'
import { useAccountState } from '../../hooks/index.js'
import { useContacts } from '../../hooks/useChats.js'
import { useStyles } from '../../theme/index.js'
import { Avatar, Icon, ListRow, Text, TextField } from '../ui/index.js'

/** Lists the user's contacts under a field that filters them, and that also offers any address typed in full. */
export function ContactPicker ({ selectedEmails, onToggle, isMultiple = false }) {
  const styles = useStyles(createStyles)
  const { user } = useAccountState()
  const contacts = useContacts()
  const [text, setText] = useState('')
  const filter = text.trim().toLowerCase()
  const typedEmails = z.email().safeParse(filter).success && filter !== user.email ? [filter] : []
  const newEmails = [...new Set([...typedEmails, ...selectedEmails])].filter((email) => !contacts.some((contact) => contact.email === email))
  const rows = [...newEmails.map((email) => ({ email })), ...contacts].filter((row) => `${getMemberName(row)} ${row.email}`.toLowerCase().includes(filter))

  function toggleRow ({ email }) {
    setText('')
    onToggle(email)
  }

  return (
    <View style={styles.picker}>
      <TextField label='Name or e-mail address' icon='search' inputMode='email' autoCapitalize='none' autoCorrect={false} value={text} onChangeText={setText} />
      <View style={styles.rows}>
        {rows.map((row) => {
          const isSelected = selectedEmails.includes(row.email)
          return (
            <ListRow
              key={row.email}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              leading={<Avatar id={row.userId ?? row.email} name={getMemberName(row)} />}
              title={getMemberName(row)}
              subtitle={row.userId ? row.email : 'They’ll get a request to accept'}
              trailing={<Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={26} color={isSelected ? 'primary' : 'textSecondary'} />}
              onPress={() => toggleRow(row)}
            />
          )
        })}
      </View>
      {rows.length === 0 && <Text variant='secondary'>{filter === user.email ? 'That’s your own address.' : 'Type someone’s whole e-mail address, like rosa@example.org.'}</Text>}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  picker: { gap: spacing.sm },
  rows: { marginHorizontal: -spacing.gutter }
})
