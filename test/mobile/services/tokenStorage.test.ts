import * as SecureStore from "expo-secure-store";

import { tokenStorage } from "@/services/tokenStorage";

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDeviceOnly",
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

it("returns the stored refresh token", async () => {
  await tokenStorage.setRefreshToken("token-1");

  expect(await tokenStorage.getRefreshToken()).toBe("token-1");
});

it("returns null after the refresh token is cleared", async () => {
  await tokenStorage.setRefreshToken("token-1");

  await tokenStorage.clearRefreshToken();

  expect(await tokenStorage.getRefreshToken()).toBeNull();
});

it("keeps the refresh token from migrating to another device", async () => {
  await tokenStorage.setRefreshToken("token-1");

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith("refreshToken", "token-1", {
    keychainAccessible: "thisDeviceOnly",
  });
});

it("keeps the revocation queue when the refresh token is cleared", async () => {
  await tokenStorage.setRevocationQueue(["token-1", "token-2"]);

  await tokenStorage.clearRefreshToken();

  expect(await tokenStorage.getRevocationQueue()).toEqual(["token-1", "token-2"]);
});
