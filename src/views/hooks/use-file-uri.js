import { useEffect, useState } from 'react'
import { uri as uriOf } from '@device/files'

/** A URI that Image can show for a stored file. Null until it is known, or if there is no such file. */
export function useFileUri (path) {
  const [found, setFound] = useState(null)
  useEffect(() => {
    let current = true
    if (path) uriOf(path).then(uri => current && setFound({ path, uri }), () => {})
    return () => { current = false }
  }, [path])
  return found && found.path === path ? found.uri : null
}
