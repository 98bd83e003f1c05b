export const scalable = points => `${points / 16}rem`

export const withFallback = (family, generic) => `${family}, ${generic}`
