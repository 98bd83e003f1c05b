export const createExchangeDevices = () => ({ probe: { durationMs: async () => null } })
