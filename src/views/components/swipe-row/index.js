import { useLayoutEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Pressable } from 'react-native-gesture-handler'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon } from '@components/icon'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { colors, size, space } from '@styles'

/** A Touchable for use inside a SwipeRow, where a swipe must not also press. */
export const RowTouchable = props => <Touchable as={Pressable} {...props} />

const ACTION_WIDTH = size.row + space.l

let openRow = null

/**
 * A list row that slides left to show `actions`: `{ icon, label, destructive, onPress }`. They exist only while it is
 * open, so offer them another way too. It closes when the list reuses it for another `id`.
 */
export function SwipeRow ({ id, actions, children }) {
  const swipeable = useRef(null)
  const [openId, setOpenId] = useState(null)
  const close = () => swipeable.current?.close()

  useLayoutEffect(() => {
    if (openId === null || openId === id) return
    swipeable.current.reset()
    setOpenId(null)
  }, [id, openId])

  function handleOpening () {
    if (openRow !== swipeable) openRow?.current?.close()
    openRow = swipeable
    setOpenId(id)
  }

  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {openId === id && actions.map(({ icon, label, destructive, onPress }) => (
        <View key={label} style={[styles.slot, destructive && styles.destructive]}>
          <Touchable label={label} style={styles.action} onPress={() => { close(); onPress() }}>
            <Icon name={icon} color='onDark' />
            <Text variant='badge' color='onDark' numberOfLines={1}>{label}</Text>
          </Touchable>
        </View>
      ))}
    </View>
  )

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={space.xxl}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={handleOpening}
      onSwipeableClose={() => setOpenId(null)}
      childrenContainerStyle={styles.row}
    >
      {children}
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.ground },
  actions: { flexDirection: 'row' },
  slot: { flex: 1, backgroundColor: colors.dark },
  destructive: { backgroundColor: colors.failureText },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxs }
})
