export const en = {
  note: 'Note',
  count: '{{length, number}} / {{most, number}}',
  tooLong: 'A note holds up to {{most, number}} characters. Shorten it to save.',
  saveFailed: 'The note could not be saved: {{reason}}',
  keptAsDraft: 'The note at {{time}} could not be saved yet. It is kept as a draft.'
}

export const ja = {
  note: 'メモ',
  count: '{{length, number}} / {{most, number}}',
  tooLong: 'メモは{{most, number}}文字までです。短くしてから保存してください。',
  saveFailed: 'メモを保存できませんでした: {{reason}}',
  keptAsDraft: '{{time}} のメモはまだ保存できていません。下書きとして残しています。'
}
