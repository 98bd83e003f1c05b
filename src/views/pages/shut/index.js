import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { Button } from '@components/button'
import { Message } from '@components/message'
import { launchRetried, selectLaunch } from '@core/launch'

/** Says why the library did not open. */
export function ShutPage () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { status, reason } = useSelector(selectLaunch)
  return (
    <Message icon='lock-outline' title={t(`storage.shut.${status}.title`)} detail={t(`storage.shut.${status}.detail`, { reason })}>
      <Button kind='outlined' label={t('common.retry')} onPress={() => dispatch(launchRetried())} />
    </Message>
  )
}
