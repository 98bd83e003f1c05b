import { useLocation } from 'react-router-native'

const visits = new Map()

/**
 * What the Library remembers of this entry in the history, so that going back finds it as it was left: the `query`
 * typed, and the `place` scrolled to. It is changed in place, and redraws nothing.
 */
export function useVisit () {
  const { key, pathname } = useLocation()
  const id = key + pathname
  if (!visits.has(id)) visits.set(id, { query: '', place: null })
  return visits.get(id)
}
