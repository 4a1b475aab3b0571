import { Pressable, StyleSheet } from 'react-native'

/** A Pressable that dims while pressed or disabled. Everything that can be tapped is built on it. */
export function Touchable ({ role = 'button', isDisabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 }
})
