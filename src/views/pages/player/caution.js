import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { IconButton } from '@components/button'
import { Icon } from '@components/icon'
import { Text } from '@components/text'
import { selectIsCapturing } from '@core/capture'
import { selectPlayback } from '@core/playback'
import { recordingChanged } from '@core/recordings'
import { colors, space } from '@styles'

/** Says what matters most of whatever is amiss with the recording or its playback. */
export function Caution ({ recording: { id, failure, recovered } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { status, reason } = useSelector(selectPlayback)
  const capturing = useSelector(selectIsCapturing)
  const fault = [
    status === 'missing' && t('player.missing'),
    failure && t(`capture.failed.${failure.kind}`, failure),
    status === 'failed' && t('player.failed', { reason })
  ].find(Boolean)
  const remark = (capturing && t('player.notWhileRecording')) || (recovered && t('player.recovered'))
  if (!fault && !remark) return null
  return (
    <View role={fault ? 'alert' : 'note'} style={[styles.caution, fault && styles.fault]}>
      <Icon name={fault ? 'error-outline' : 'info-outline'} color={fault ? 'failureText' : 'muted'} />
      <Text variant='caption' style={styles.words}>{fault ?? remark}</Text>
      {!fault && !capturing && (
        <IconButton icon='check' color='muted' label={t('player.understood')} onPress={() => dispatch(recordingChanged({ id, recovered: false }))} once />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  caution: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingLeft: space.l, paddingRight: space.xs },
  fault: { backgroundColor: colors.accentTint },
  words: { flex: 1, paddingVertical: space.s, paddingRight: space.xs }
})
