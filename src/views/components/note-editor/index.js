import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Button } from '@components/button'
import { Text } from '@components/text'
import { MOST_NOTE_LENGTH, noteClosed, noteSaveRequested, selectEditor, selectNoteText, textTyped } from '@core/notes'
import { selectPin } from '@core/pins'
import { lengthOf } from '@formats/text'
import { colors, shadows, size, space, type } from '@styles'
import { useBackKey } from '@views/hooks/use-back-key'

function Editor ({ recordingId, pinId, problem }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const text = useSelector(state => selectNoteText(state, selectPin(state, recordingId, pinId)))
  const save = () => { dispatch(noteSaveRequested()) }
  useBackKey(save)
  return (
    <View style={styles.sheet}>
      <TextInput aria-label={t('notes.note')} multiline defaultValue={text} onChangeText={typed => dispatch(textTyped(typed))} style={styles.field} />
      <Text variant='timeSmall' color='muted'>{t('notes.count', { length: lengthOf(text), most: MOST_NOTE_LENGTH })}</Text>
      {problem && <Text role='alert' color='failureText'>{t(problem.key, problem.values)}</Text>}
      <Button kind='filled' label={t('common.save')} onPress={save} />
    </View>
  )
}

export function NoteEditor () {
  const dispatch = useDispatch()
  const editor = useSelector(selectEditor)
  useEffect(() => () => { dispatch(noteClosed()) }, [dispatch])
  return editor && <Editor key={editor.pinId} {...editor} />
}

const styles = StyleSheet.create({
  sheet: { gap: space.s, padding: space.l, backgroundColor: colors.ground, boxShadow: shadows.sheet },
  field: { ...type.body, minHeight: size.row, color: colors.text, backgroundColor: colors.field }
})
