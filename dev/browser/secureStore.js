const toStorageKey = (name) => `secure-store/${name}`;

export const secureStore = {
  getItem: async (name) => localStorage.getItem(toStorageKey(name)),
  setItem: async (name, value) => localStorage.setItem(toStorageKey(name), value),
  deleteItem: async (name) => localStorage.removeItem(toStorageKey(name)),
};
