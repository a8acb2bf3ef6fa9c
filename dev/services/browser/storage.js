/** Key-value storage that survives a reload. */
export function createStorage() {
  return {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  };
}
