import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useDispatch } from 'react-redux'
import { playerLeft } from '@core/playback'

/** Stores the playback position when the app goes out of sight, since it may be ended there without warning. */
export function useKeepPlace () {
  const dispatch = useDispatch()
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => state !== 'active' && dispatch(playerLeft()))
    return () => subscription.remove()
  }, [dispatch])
}
