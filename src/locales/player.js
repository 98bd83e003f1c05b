export const en = {
  play: 'Play',
  pause: 'Pause',
  skipBack: 'Rewind {{seconds}} seconds',
  skipForward: 'Forward {{seconds}} seconds',
  previousPin: 'Previous pin',
  nextPin: 'Next pin',
  speed: 'Speed',
  position: 'Position',
  finePosition: 'Fine position',
  positionOf: '{{position}} of {{duration}}',
  pins: 'Pins',
  pinsCounted: 'Pins · {{count, number}}',
  addPin: 'Add Pin',
  noPins: 'No pins yet. Tap Add Pin at a moment worth coming back to.',
  image: 'Recording image',
  setImage: 'Set Image',
  share: 'Share',
  notWhileRecording: 'Playback can start once the recording is stopped.',
  missing: 'The audio file is missing. The notes can still be read and copied.',
  failed: 'The audio could not be played. Tap Play to try again. {{reason}}',
  recovered: 'Recovered after the app closed unexpectedly. The last moment may be missing.',
  understood: 'Got it',
  copy: {
    label: 'Copy notes',
    drawing: '[drawing]',
    done: 'Notes copied',
    failed: 'The notes could not be copied: {{reason}}'
  },
  bar: {
    open: 'Return to {{title}}',
    close: 'Stop listening',
    pins_one: '{{count}} pin',
    pins_other: '{{count, number}} pins'
  }
}

export const ja = {
  play: '再生',
  pause: '一時停止',
  skipBack: '{{seconds}}秒戻る',
  skipForward: '{{seconds}}秒進む',
  previousPin: '前のピン',
  nextPin: '次のピン',
  speed: '再生速度',
  position: '再生位置',
  finePosition: '再生位置の微調整',
  positionOf: '{{duration}} 中 {{position}}',
  pins: 'ピン',
  pinsCounted: 'ピン · {{count, number}}',
  addPin: 'ピンを追加',
  noPins: 'ピンはまだありません。聞き返したいところで「ピンを追加」をタップしてください。',
  image: '録音の画像',
  setImage: '画像を設定',
  share: '共有',
  notWhileRecording: '録音を停止すると再生できます。',
  missing: '音声ファイルが見つかりません。メモは読んだりコピーしたりできます。',
  failed: '音声を再生できませんでした。再生ボタンでもう一度試せます。{{reason}}',
  recovered: 'アプリの予期しない終了後に復元した録音です。最後の一瞬が欠けている場合があります。',
  understood: '了解',
  copy: {
    label: 'メモをコピー',
    drawing: '［手書き］',
    done: 'メモをコピーしました',
    failed: 'メモをコピーできませんでした: {{reason}}'
  },
  bar: {
    open: '「{{title}}」に戻る',
    close: '再生を終了',
    pins_one: 'ピン{{count}}件',
    pins_other: 'ピン{{count, number}}件'
  }
}
