import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { BottomBar } from '@components/bottom-bar'
import { RecordButton } from '@components/record-button'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { selectRecordingsById } from '@core/recordings'
import { Page } from '@layouts/page'
import { paths } from '@views/paths'

export function LibraryPage () {
  const navigate = useNavigate()
  const recordings = Object.values(useSelector(selectRecordingsById))
  return (
    <Page title='Library' floating={<RecordButton folderId={null} />} footer={<BottomBar />}>
      {recordings.map(({ id, title }) => (
        <Touchable key={id} testID='library-row' onPress={() => navigate(paths.player(id))}><Text>{title}</Text></Touchable>
      ))}
    </Page>
  )
}
