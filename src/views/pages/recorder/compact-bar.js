import { StyleSheet, View } from 'react-native'
import { colors, size, space } from '@styles'
import { Controls, PinButton } from './controls'
import { Readout } from './readout'

/** The whole Recorder in one line, which rides on top of the Note editor. */
export function CompactBar ({ justPinned, onHeight }) {
  return (
    <View style={styles.bar} onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>
      <Controls compact />
      <Readout compact justPinned={justPinned} />
      <PinButton compact justPinned={justPinned} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderTopWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.ground
  }
})
