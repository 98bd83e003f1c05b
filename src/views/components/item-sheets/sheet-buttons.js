import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@components/button'
import { space } from '@styles'

/** Cancel, and the sheet's own button, which takes the other props. */
export function SheetButtons ({ onDismiss, ...confirm }) {
  const { t } = useTranslation()
  return (
    <View style={styles.buttons}>
      <Button label={t('common.cancel')} color='text' onPress={onDismiss} />
      <Button kind='filled' once {...confirm} />
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s }
})
