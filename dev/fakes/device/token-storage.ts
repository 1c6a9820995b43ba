import type { TokenStorage } from '@/device/token-storage';

export function createFakeTokenStorage(): TokenStorage {
  let storedValue: string | null = null;
  return {
    readValue: async () => storedValue,
    async writeValue(value) {
      storedValue = value;
    },
  };
}
