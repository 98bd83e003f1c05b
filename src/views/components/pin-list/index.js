export const PinList = () => null
