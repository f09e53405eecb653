import AsyncStorage from "@react-native-async-storage/async-storage";

import {
  clearAccountStorage,
  createAccountStore,
  createDeviceStore,
  createMemoryStore,
  restoreStores,
} from "@/storage/persistedStore";

beforeEach(async () => {
  await AsyncStorage.clear();
  await restoreStores();
});

it("gives a store that is created after launch its saved state at once", async () => {
  createAccountStore("filters", { city: "" }).setState({ city: "Manaus" });
  await restoreStores();

  expect(createAccountStore("filters", { city: "" }).getState()).toEqual({ city: "Manaus" });
});

it.each([
  ["", "account", createAccountStore("filters", { city: "" })],
  ["", "memory", createMemoryStore({ city: "" })],
  ["Manaus", "device", createDeviceStore("filters", { city: "" })],
])("leaves city %j in the %s store after sign-out", async (expectedCity, _kind, store) => {
  store.setState({ city: "Manaus" });

  await clearAccountStorage();

  expect(store.getState()).toEqual({ city: expectedCity });
});

it("deletes an AsyncStorage key that no store owns on sign-out", async () => {
  await AsyncStorage.setItem("draft", "Rua Augusta, 100");

  await clearAccountStorage();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
