export const NoteEditor = () => null
