export const ShareSheet = () => null
