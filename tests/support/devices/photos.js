export const createPhotoDevices = () => ({})
