// sessionStorage survives a reload but belongs to one tab, so each tab behaves as a separate phone.
function createNamespace(prefix) {
  return {
    getItem: async (key) => sessionStorage.getItem(prefix + key),
    setItem: async (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: async (key) => sessionStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export const storage = createNamespace('storage:');

const { getItem, setItem, removeItem } = createNamespace('secure:');
export const secureStore = { getItemAsync: getItem, setItemAsync: setItem, deleteItemAsync: removeItem };
