import { StyleSheet, View } from 'react-native'
import { Text } from '@components/text'
import { colors, radius, size, space } from '@styles'

export function Badge ({ children }) {
  return <View style={styles.badge}><Text variant='badge' color='accentText'>{children}</Text></View>
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.s, borderWidth: size.hairline, borderColor: colors.accent, borderRadius: radius.round }
})
