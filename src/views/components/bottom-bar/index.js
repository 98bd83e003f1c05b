export const BottomBar = () => null
