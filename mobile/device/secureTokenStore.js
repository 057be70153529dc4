import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'manita.sessionToken';

// Readable when iOS prewarms the app on a locked phone, and never restored to another phone.
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, WRITE_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
