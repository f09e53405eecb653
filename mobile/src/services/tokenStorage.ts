import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "./types";

const REFRESH_TOKEN_KEY = "refreshToken";
const REVOCATION_QUEUE_KEY = "revocationQueue";
// A refresh token restored to a second phone would count as a replay, and revoke the session.
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  getRefreshToken: () => SecureStore.getItemAsync(REFRESH_TOKEN_KEY),
  setRefreshToken: (refreshToken) =>
    SecureStore.setItemAsync(REFRESH_TOKEN_KEY, refreshToken, WRITE_OPTIONS),
  clearRefreshToken: () => SecureStore.deleteItemAsync(REFRESH_TOKEN_KEY),
  getRevocationQueue: async () =>
    JSON.parse((await SecureStore.getItemAsync(REVOCATION_QUEUE_KEY)) ?? "[]"),
  setRevocationQueue: (refreshTokens) =>
    SecureStore.setItemAsync(REVOCATION_QUEUE_KEY, JSON.stringify(refreshTokens), WRITE_OPTIONS),
};
