import { StyleSheet, View } from 'react-native'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { colors, radius, size, space } from '@styles'

/** A few buttons of which one is on, all in view; they wrap when text is large. `labelOf` names each of `choices`. */
export function Choices ({ label, choices, labelOf, value, onChange, style }) {
  return (
    <View role='group' aria-label={label} style={[styles.group, style]}>
      {choices.map(choice => (
        <Touchable key={choice} aria-selected={choice === value} aria-pressed={choice === value} style={styles.choice} onPress={() => onChange(choice)}>
          <View style={[styles.face, choice === value && styles.chosen]}>
            <Text variant='label' color={choice === value ? 'onDark' : 'text'}>{labelOf(choice)}</Text>
          </View>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: { flexGrow: 1, minWidth: size.target, minHeight: size.target, justifyContent: 'center' },
  face: { alignItems: 'center', paddingHorizontal: space.s, paddingVertical: space.xs + space.xxs, borderRadius: radius.s },
  chosen: { backgroundColor: colors.dark }
})
