import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "./types";

const REFRESH_TOKEN_KEY = "refreshToken";

export const tokenStorage: TokenStorage = {
  getRefreshToken: () => SecureStore.getItemAsync(REFRESH_TOKEN_KEY),
  setRefreshToken: (refreshToken) =>
    SecureStore.setItemAsync(REFRESH_TOKEN_KEY, refreshToken, {
      // A copy restored to a second phone would count as a replay and revoke the session.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clearRefreshToken: () => SecureStore.deleteItemAsync(REFRESH_TOKEN_KEY),
};
