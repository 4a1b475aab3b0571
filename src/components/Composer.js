import { View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MAX_TEXT_LENGTH } from '../domain/limits.js'
import { useStyles } from '../theme/index.js'
import { IconButton, TextField } from './ui/index.js'

/**
 * Fills the screen with `children` over a text field and a send button, which ride on the keyboard.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value
 * @param {(value: string) => void} props.onChange
 * @param {() => void} props.onSend
 * @param {import('react').ReactNode} [props.accessory] Shown above the field.
 * @param {import('react').ReactNode} [props.leading] A button before the field.
 * @param {boolean} [props.canSend] By default, whether there is text.
 */
export function Composer ({ label, value, onChange, onSend, canSend = value.trim() !== '', accessory, leading, inputRef, children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior='padding' automaticOffset keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
      <View style={styles.fill}>{children}</View>
      <View style={[styles.bar, { marginBottom: insets.bottom }]}>
        {accessory}
        <View style={styles.row}>
          {leading}
          <TextField
            ref={inputRef}
            label={label}
            placeholder={label}
            isLabelHidden
            variant='pill'
            multiline
            maxLength={MAX_TEXT_LENGTH}
            value={value}
            onChangeText={onChange}
            style={styles.fill}
            inputStyle={styles.input}
          />
          <IconButton variant='filled' icon='arrow-up' label='Send' size={48} isDisabled={!canSend} onPress={onSend} />
        </View>
      </View>
    </KeyboardAvoidingView>
  )
}

const createStyles = ({ colors, spacing }) => ({
  fill: { flex: 1 },
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: { minHeight: 46, maxHeight: 140 }
})
