import { createContext, useContext, useLayoutEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon } from '@components/icon'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { colors, size, space } from '@styles'

const ACTION_WIDTH = size.row + space.l

const RowContext = createContext(null)

// The one row that is open or moving.
let openRow = null

/** A Touchable for use inside a SwipeRow. Neither a swipe nor the tap that closes the row presses it. */
export function RowTouchable ({ onPress, ...props }) {
  const row = useContext(RowContext)
  return <Touchable {...props} onPress={() => { if (!row || row !== openRow) onPress() }} />
}

/**
 * A list row that slides left to show `actions`: `{ icon, label, destructive, onPress }`. They exist only while it is
 * open, so offer them another way too. It closes when the list reuses it for another `id`.
 */
export function SwipeRow ({ id, actions, children }) {
  const swipeable = useRef(null)
  const [openId, setOpenId] = useState(null)
  const close = () => swipeable.current?.close()

  function handleClosed () {
    if (openRow === swipeable) openRow = null
    setOpenId(null)
  }

  useLayoutEffect(() => {
    if (openId === null || openId === id) return
    swipeable.current.reset()
    handleClosed()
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
      onSwipeableClose={handleClosed}
      childrenContainerStyle={styles.row}
    >
      <RowContext value={swipeable}>{children}</RowContext>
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
