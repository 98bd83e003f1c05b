export const en = {
  editor: 'Pin at {{time}}',
  note: 'Note',
  placeholder: 'What was just said?',
  count: '{{length, number}} / {{most, number}}',
  pinned: 'Pinned',
  earlier: '1 second earlier',
  later: '1 second later',
  expand: 'Expand',
  collapse: 'Collapse',
  draw: 'Draw',
  canvas: 'Drawing',
  ink: { black: 'Black pen', red: 'Red pen', blue: 'Blue pen' },
  eraser: 'Eraser',
  clear: 'Clear',
  canvasLoading: 'Go ahead and draw. The ink will appear in a moment.',
  canvasFailed: 'Drawing did not load. You can still type.',
  drawingDamaged: 'This drawing could not be read for editing. It is kept as it is.',
  discard: {
    button: 'Discard changes',
    title: 'Discard your changes?',
    detail: 'The pin stays, with the note it had before.',
    keep: 'Keep editing',
    confirm: 'Discard'
  },
  tooLong: 'A note holds up to {{most, number}} characters. Shorten it to save.',
  saveFailed: 'The note could not be saved: {{reason}}',
  keptAsDraft: 'The note at {{time}} could not be saved yet. It is kept as a draft.'
}

export const ja = {
  editor: '{{time}} のピン',
  note: 'メモ',
  placeholder: '要点を入力',
  count: '{{length, number}} / {{most, number}}',
  pinned: '追加しました',
  earlier: '1秒前へ',
  later: '1秒後へ',
  expand: '広げる',
  collapse: '縮める',
  draw: '手書き',
  canvas: '手書きエリア',
  ink: { black: '黒のペン', red: '赤のペン', blue: '青のペン' },
  eraser: '消しゴム',
  clear: 'すべて消去',
  canvasLoading: 'そのまま描けます。線はまもなく表示されます。',
  canvasFailed: '手書きを読み込めませんでした。文字は入力できます。',
  drawingDamaged: 'この手書きは読み込めないため編集できません。そのまま残しています。',
  discard: {
    button: '変更を破棄',
    title: '変更を破棄しますか？',
    detail: 'ピンは残り、メモは編集前の内容に戻ります。',
    keep: '編集を続ける',
    confirm: '破棄'
  },
  tooLong: 'メモは{{most, number}}文字までです。短くしてから保存してください。',
  saveFailed: 'メモを保存できませんでした: {{reason}}',
  keptAsDraft: '{{time}} のメモはまだ保存できていません。下書きとして残しています。'
}
