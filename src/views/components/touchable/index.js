import { Pressable, StyleSheet } from 'react-native'
import { opacity } from '@styles'
import { isSecondTap, swallowSecondTap } from './double-tap'

/**
 * Anything that can be tapped, with pressed and disabled looks. `label` is its accessible name where its text is not.
 * `once` makes a double tap count as one.
 */
export function Touchable ({ label, role = 'button', once, disabled, onPress, style, ...props }) {
  function handlePress (event) {
    if (isSecondTap(event)) return
    if (once) swallowSecondTap(event)
    onPress()
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-disabled={disabled}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled }
})
