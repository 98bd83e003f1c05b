export async function release () {}
export const Host = () => null
