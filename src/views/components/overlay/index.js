import { useContext, useId, useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { Touchable } from '@components/touchable'
import { colors } from '@styles'
import { useBackKey } from '@views/hooks/use-back-key'
import { PlaceContext } from './host'

export { OverlayHost, useCovered } from './host'

/** Covers the app for as long as it is mounted. A tap outside its children, Back or Escape calls `onDismiss`. */
export function Overlay ({ onDismiss, style, children }) {
  const { t } = useTranslation()
  const place = useContext(PlaceContext)
  const id = useId()
  useBackKey(onDismiss)

  useLayoutEffect(() => place(id, (
    <KeyboardAvoidingView behavior='padding' style={[styles.overlay, style]}>
      <Touchable label={t('common.close')} onPress={onDismiss} style={styles.scrim} />
      {children}
    </KeyboardAvoidingView>
  )))
  useLayoutEffect(() => () => place(id, null), [place, id])
  return null
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.scrim }
})
