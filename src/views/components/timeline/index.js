import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'
import { Text } from '@components/text'
import { selectPins } from '@core/pins'
import { selectPosition } from '@core/playback'
import { selectWaveform } from '@core/waveforms'
import { formatClock, formatTenths } from '@formats/clock'
import { size, space } from '@styles'
import { CloseUp } from './close-up'
import { Overview } from './overview'

function Clock () {
  const time = useSelector(state => formatTenths(selectPosition(state)))
  return <Text testID='position' variant='time' color='accentText'>{time}</Text>
}

/** The open recording's close-up strip, its overview, and the times at both ends. */
export function Timeline ({ recording: { id, durationMs } }) {
  const pins = useSelector(state => selectPins(state, id))
  const { peaks, plain } = useSelector(selectWaveform)
  const short = useWindowDimensions().height < size.page
  return (
    <View>
      <CloseUp durationMs={durationMs} peaks={peaks} pins={pins} style={short && styles.shortStrip} />
      <Overview durationMs={durationMs} peaks={peaks} plain={plain} pins={pins} />
      <View style={styles.times}>
        <Clock />
        <Text variant='time' color='muted'>{formatClock(durationMs)}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  shortStrip: { height: size.row },
  times: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: space.l }
})
