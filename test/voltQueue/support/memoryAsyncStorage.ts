const valuesByKey = new Map<string, string>();

/** The module that replaces AsyncStorage under Vitest. */
export default {
  getItem: async (key: string) => valuesByKey.get(key) ?? null,
  setItem: async (key: string, value: string) => void valuesByKey.set(key, value),
  clear: async () => valuesByKey.clear(),
};
