export const ImageSheet = () => null
export const RenameSheet = () => null
export const MovePicker = () => null
export const DeleteDialog = () => null
