export const LiveStrip = () => null
