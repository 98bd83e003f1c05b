import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@components/icon'
import { Overlay } from '@components/overlay'
import { Snackbar } from '@components/snackbar'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { colors, radius, size, space } from '@styles'

/** Rises from the bottom and keeps clear of the keyboard. Pass `scrolls={false}` when the content is its own list. */
export function Sheet ({ title, onDismiss, scrolls = true, style, children }) {
  const insets = useSafeAreaInsets()
  return (
    <Overlay onDismiss={onDismiss} style={[styles.overlay, { paddingTop: insets.top + space.xl }]}>
      <Snackbar />
      <View role='dialog' aria-label={title} style={[styles.sheet, { paddingBottom: insets.bottom + space.s }, style]}>
        <Text variant='title' role='heading' numberOfLines={2} style={styles.title}>{title}</Text>
        {scrolls ? <ScrollView keyboardShouldPersistTaps='handled' style={styles.scroller}>{children}</ScrollView> : children}
      </View>
    </Overlay>
  )
}

/** One choice in a sheet. Its accessible name is `label` alone. */
export function SheetOption ({ icon, label, detail, ...props }) {
  return (
    <Touchable label={label} style={styles.option} {...props}>
      <Icon name={icon} color='accent' />
      <View style={styles.words}>
        <Text variant='label'>{label}</Text>
        {detail && <Text variant='caption' color='muted'>{detail}</Text>}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.page,
    alignSelf: 'center',
    backgroundColor: colors.ground,
    borderTopLeftRadius: radius.l,
    borderTopRightRadius: radius.l
  },
  title: { margin: space.l },
  scroller: { flexGrow: 0 },
  option: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopWidth: size.hairline,
    borderColor: colors.hairline
  },
  words: { flex: 1 }
})
