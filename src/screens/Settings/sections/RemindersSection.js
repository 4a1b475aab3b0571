import { NotificationBanner } from '../../../components/reminders/NotificationBanner.js'
import { ReminderTimeRow } from '../../../components/reminders/ReminderTimeRow.js'
import { SwitchRow } from '../../../components/ui/index.js'
import { useAction, useLibrary } from '../../../hooks/index.js'
import { useReminderPreferences } from '../../../hooks/useReminders.js'
import { useTheme } from '../../../theme/index.js'
import { SettingsSection } from '../components/SettingsSection.js'

export function RemindersSection () {
  const { spacing } = useTheme()
  const { settings } = useLibrary()
  const { data: preferences } = useReminderPreferences()
  const setSetting = useAction(settings.setSetting)
  const getSwitchProps = (name) => ({ value: Boolean(preferences?.[name]), isDisabled: !preferences, onChange: (value) => setSetting.run(name, value) })
  return (
    <SettingsSection title='Reminders'>
      <NotificationBanner style={{ margin: spacing.sm }} />
      <ReminderTimeRow />
      <SwitchRow icon='bulb-outline' label='Daily prompts' hint='One question a day on Home' {...getSwitchProps('promptsOn')} />
      <SwitchRow icon='eye-outline' label='Show names in notifications' hint='Anyone who sees your lock screen can read them' {...getSwitchProps('showsNamesInNotifications')} />
    </SettingsSection>
  )
}
