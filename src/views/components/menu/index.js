import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@components/icon'
import { Overlay } from '@components/overlay'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { colors, radius, shadows, size, space } from '@styles'

/** The dark menu under a page's More button. `items` are `{ icon, label, onPress }`; choosing one closes it. */
export function Menu ({ items, onDismiss }) {
  const insets = useSafeAreaInsets()
  return (
    <Overlay onDismiss={onDismiss} style={styles.overlay}>
      <ScrollView style={[styles.menu, { marginTop: insets.top + size.bar - space.s }]} contentContainerStyle={styles.items}>
        {items.map(({ icon, label, onPress }) => (
          <Touchable key={label} label={label} style={styles.item} onPress={() => { onDismiss(); onPress() }}>
            <Icon name={icon} color='onDark' />
            <Text color='onDark' style={styles.label}>{label}</Text>
          </Touchable>
        ))}
      </ScrollView>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'flex-end' },
  menu: { flexGrow: 0, minWidth: size.menu, maxWidth: '94%', margin: space.s, borderRadius: radius.s, backgroundColor: colors.dark, boxShadow: shadows.floating },
  items: { paddingVertical: space.xs },
  item: { minHeight: size.artwork, flexDirection: 'row', alignItems: 'center', gap: space.l, paddingHorizontal: space.l },
  label: { flexShrink: 1 }
})
