import { useEffect, useEffectEvent } from 'react'
import { onBackKey } from '@device/back-key'

/** Android's Back, or Escape in a browser, calls `onBack` of the component mounted last. Returning false passes it on. */
export function useBackKey (onBack) {
  const handle = useEffectEvent(() => onBack() !== false)
  useEffect(() => onBackKey(() => handle()), [])
}
