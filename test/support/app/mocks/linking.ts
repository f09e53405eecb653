type UrlListener = (event: { url: string }) => unknown;

const urlListeners = new Set<UrlListener>();

export async function emitUrl(url: string) {
  for (const listener of [...urlListeners]) await listener({ url });
}

export const linkingMock = {
  ...jest.requireActual("expo-linking"),
  addEventListener(_type: "url", listener: UrlListener) {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  },
  createURL: (path: string) => `meumocho://${path}`,
  openSettings: jest.fn(async () => {}),
  openURL: jest.fn(async () => true),
};
