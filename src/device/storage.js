import { createAsyncStorage } from '@react-native-async-storage/async-storage'

/** A named database: SQLite on a phone, IndexedDB in a browser. On both, `setMany` is one transaction. */
export const open = name => createAsyncStorage(name)
