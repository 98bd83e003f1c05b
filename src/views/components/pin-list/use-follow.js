/* global requestAnimationFrame, cancelAnimationFrame */
import { useEffect, useEffectEvent, useRef, useState } from 'react'

const QUIET_MS = 4000

// A row that is wholly in view is left where it is. Any other is centred, or shown from its start if it is taller than the list.
function reveal (list, index) {
  const row = list?.getLayout(index)
  if (!row) return
  const top = list.getAbsoluteLastScrollOffset()
  const { height } = list.getWindowSize()
  if (row.y >= top && row.y + row.height <= top + height) return
  list.scrollToIndex({ index, animated: Math.abs(row.y - top) < height * 2, viewPosition: row.height < height ? 0.5 : 0 })
}

/**
 * Keeps the pin `wantedId` in view, except while the user scrolls the list, for a few seconds after, or while `held`.
 * A change of `jumps` says that the user asked for it, and brings it into view at once.
 * Returns the pin being followed, which stays the same while rows must not move, and the list's props.
 */
export function useFollow ({ pins, wantedId, jumps, held }) {
  const list = useRef(null)
  const quiet = useRef(null)
  const scrolledAway = useRef(false)
  const [browsingAt, setBrowsingAt] = useState(null)
  const [followedId, setFollowedId] = useState(wantedId)
  const [height, setHeight] = useState(0)
  const browsing = browsingAt === jumps
  if (!browsing && !held && followedId !== wantedId) setFollowedId(wantedId)

  const index = pins.findIndex(pin => pin.id === followedId)
  const [initialScrollIndex] = useState(index > 0 ? index : undefined)
  const show = () => scrolledAway.current || reveal(list.current, Math.max(0, index))
  const showLatest = useEffectEvent(show)

  // Once the user has scrolled, the list stays there until there is another pin to follow.
  useEffect(() => { scrolledAway.current = false }, [followedId, jumps])
  useEffect(() => {
    const frame = requestAnimationFrame(() => showLatest())
    return () => cancelAnimationFrame(frame)
  }, [followedId, jumps, index, height])
  useEffect(() => () => clearTimeout(quiet.current), [])

  function browse () {
    scrolledAway.current = true
    setBrowsingAt(jumps)
    clearTimeout(quiet.current)
    quiet.current = setTimeout(() => setBrowsingAt(null), QUIET_MS)
  }

  const listProps = {
    ref: list,
    initialScrollIndex,
    onLoad: show,
    onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
    onScrollBeginDrag: browse,
    onTouchMove: browse,
    onWheel: browse,
    onScroll: () => browsing && browse()
  }
  return { followedId, listProps }
}
