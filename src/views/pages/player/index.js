import { NoteEditor } from '@components/note-editor'
import { Page } from '@layouts/page'
import { useGoBack } from '@views/hooks/use-go-back'

export function PlayerPage () {
  return <><Page title='' onBack={useGoBack()} /><NoteEditor /></>
}
