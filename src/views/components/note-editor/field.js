import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View, useWindowDimensions } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Text } from '@components/text'
import { MOST_NOTE_LENGTH, lengthProblem, selectEditor, selectNoteText, textTyped } from '@core/notes'
import { lengthOf } from '@formats/text'
import { colors, radius, size, space, type } from '@styles'

/** The note's text, with its count and whatever keeps the note from being saved. `children` end the count's line. */
export function Field ({ pin, autoFocus, onTyping, children }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { fontScale } = useWindowDimensions()
  const text = useSelector(state => selectNoteText(state, pin))
  const failure = useSelector(state => selectEditor(state)?.problem)
  const tooLong = lengthProblem(text)
  const problem = tooLong ?? failure
  // The field owns its text and has no `maxLength`: either would break Japanese composition.
  const [firstText] = useState(text)

  return (
    <>
      <TextInput
        multiline
        aria-label={t('notes.note')}
        aria-invalid={Boolean(tooLong)}
        placeholder={t('notes.placeholder')}
        placeholderTextColor={colors.muted}
        autoFocus={autoFocus}
        defaultValue={firstText}
        onChangeText={typed => dispatch(textTyped(typed))}
        onFocus={() => onTyping(true)}
        onBlur={() => onTyping(false)}
        style={[styles.field, { minHeight: size.icon * fontScale }, tooLong && styles.wrong]}
      />
      {problem && <Text role='alert' variant='caption' color='failureText' style={styles.problem}>{t(problem.key, problem.values)}</Text>}
      <View style={styles.foot}>
        <Text variant='badge' color={tooLong ? 'failureText' : 'muted'} style={styles.count}>
          {t('notes.count', { length: lengthOf(text), most: MOST_NOTE_LENGTH })}
        </Text>
        {children}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  field: {
    ...type.body,
    flexGrow: 1,
    flexShrink: 0,
    flexBasis: type.body.lineHeight,
    boxSizing: 'content-box',
    marginHorizontal: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s + space.xxs,
    borderWidth: size.hairline,
    borderColor: colors.outline,
    outlineColor: colors.muted,
    borderRadius: radius.m,
    color: colors.text,
    backgroundColor: colors.ground,
    textAlignVertical: 'top'
  },
  wrong: { borderColor: colors.failureText },
  foot: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.s, paddingHorizontal: space.l },
  count: { paddingVertical: space.xxs },
  problem: { paddingHorizontal: space.l, paddingTop: space.xxs }
})
