import type { SecureStore } from '../../src/platform/SecureStore';

export interface FakeSecureStore extends SecureStore {
  items: Map<string, string>;
  /** While `true`, every method rejects, as the keychain of a locked phone can. */
  isLocked: boolean;
}

export function createFakeSecureStore(): FakeSecureStore {
  function getUnlockedItems(): Map<string, string> {
    if (secureStore.isLocked) throw new Error('The secure store is unavailable while the phone is locked');
    return secureStore.items;
  }

  const secureStore: FakeSecureStore = {
    items: new Map(),
    isLocked: false,
    getItem: async (key) => getUnlockedItems().get(key) ?? null,
    async setItem(key, value) {
      getUnlockedItems().set(key, value);
    },
    async deleteItem(key) {
      getUnlockedItems().delete(key);
    },
  };
  return secureStore;
}
