export const en = {
  deleted: 'Pin deleted',
  delete: 'Delete pin',
  edit: 'Edit note',
  leadIn: 'From {{seconds}} s before',
  noNote: 'No note',
  draft: 'Draft',
  drawing: 'Drawing',
  playHint: 'Plays from this pin',
  editHint: 'Opens the note'
}

export const ja = {
  deleted: 'ピンを削除しました',
  delete: 'ピンを削除',
  edit: 'メモを編集',
  leadIn: '{{seconds}}秒前から',
  noNote: 'メモなし',
  draft: '下書き',
  drawing: '手書き',
  playHint: 'このピンから再生します',
  editHint: 'メモを開きます'
}
