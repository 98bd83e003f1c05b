/** AsyncStorage's calls, on `disk.values[name]`. Like the native module's, each is one transaction and answers later. */
export function createStorage (disk) {
  const later = work => (...args) => new Promise(resolve => setImmediate(resolve)).then(() => work(...args))
  return {
    open (name) {
      const values = disk.values[name] ??= {}
      return {
        getAllKeys: later(() => Object.keys(values).sort()),
        getItem: later(key => values[key] ?? null),
        getMany: later(keys => Object.fromEntries(keys.map(key => [key, values[key] ?? null]))),
        setMany: later(entries => { Object.assign(values, entries) }),
        removeMany: later(keys => keys.forEach(key => delete values[key]))
      }
    }
  }
}
