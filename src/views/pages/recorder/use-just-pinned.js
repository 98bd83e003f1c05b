import { useEffect, useRef, useState } from 'react'
import { useSelector } from 'react-redux'
import { selectPinCount } from '@core/pins'

const SHOWN_MS = 1500

/** True for a moment after the recording gains a pin. */
export function useJustPinned (recordingId) {
  const count = useSelector(state => selectPinCount(state, recordingId))
  const before = useRef(count)
  const [shown, setShown] = useState(false)
  useEffect(() => {
    setShown(count > before.current)
    before.current = count
    const timer = setTimeout(setShown, SHOWN_MS, false)
    return () => clearTimeout(timer)
  }, [count])
  return shown
}
