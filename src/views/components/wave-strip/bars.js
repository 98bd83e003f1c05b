import { StyleSheet, View } from 'react-native'
import { colors, radius, space } from '@styles'

/** From the start of one bar to the start of the next. */
export const BAR_STEP = space.xs

/** A row of bars about its middle line. `heights` run from 0 to 1, and silence is a dot. */
export function Bars ({ heights, color, style }) {
  const ink = { backgroundColor: colors[color] }
  return (
    <View style={[styles.bars, style]}>
      {heights.map((height, index) => <View key={index} style={[styles.bar, ink, { height: `${Math.round(height * 100)}%` }]} />)}
    </View>
  )
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'center', gap: BAR_STEP - space.xxs },
  bar: { width: space.xxs, minHeight: space.xxs, borderRadius: radius.round }
})
