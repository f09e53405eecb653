// expo-video ships no mock, and its player class extends a native one.
import { useState } from "react";

export { View as VideoView } from "react-native";

function createPlayer() {
  return {
    playing: false,
    status: "readyToPlay",
    play: jest.fn(),
    pause: jest.fn(),
    addListener: () => ({ remove: () => {} }),
  };
}

export function useVideoPlayer(
  _source: unknown,
  setUpPlayer?: (player: ReturnType<typeof createPlayer>) => void,
) {
  const [player] = useState(() => {
    const newPlayer = createPlayer();
    setUpPlayer?.(newPlayer);
    return newPlayer;
  });
  return player;
}
