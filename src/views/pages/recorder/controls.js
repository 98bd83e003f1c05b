import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Button } from '@components/button'
import { Icon } from '@components/icon'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { pauseTapped, pinTapped, resumeTapped, selectCapture, stopTapped } from '@core/capture'
import { colors, radius, size, space } from '@styles'

const isRunning = phase => phase === 'recording' || phase === 'paused'

export function Controls () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { phase } = useSelector(selectCapture)
  const shared = { kind: 'outlined', disabled: !isRunning(phase), style: styles.control }
  return (
    <View style={styles.controls}>
      {phase === 'paused'
        ? <Button {...shared} icon='mic' color='accentText' label={t('capture.resume')} onPress={() => dispatch(resumeTapped())} />
        : <Button {...shared} icon='pause' label={t('capture.pause')} onPress={() => dispatch(pauseTapped())} />}
      <Button {...shared} icon='stop' label={t('capture.stop')} onPress={() => dispatch(stopTapped())} once />
    </View>
  )
}

export function PinButton () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { phase } = useSelector(selectCapture)
  return (
    <Touchable label={t('capture.pin')} disabled={!isRunning(phase)} style={styles.pin} onPress={() => dispatch(pinTapped({ openNote: true }))}>
      <Icon name='push-pin' color='onDark' size={size.iconLarge} />
      <Text variant='display' color='onDark'>{t('capture.pin')}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: space.m, paddingHorizontal: space.l, paddingVertical: space.m },
  control: { flex: 1 },
  pin: {
    minHeight: size.row + space.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    margin: space.l,
    borderRadius: radius.round,
    backgroundColor: colors.accent
  }
})
