export const ImportButton = () => null
export const ImportStatus = () => null
