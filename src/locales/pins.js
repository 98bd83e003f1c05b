export const en = {
  deleted: 'Pin deleted'
}

export const ja = {
  deleted: 'ピンを削除しました'
}
