// Metro inlines this variable. Expo's own setup file already reads it.
process.env.EXPO_OS = globalThis.PLATFORM;
