// expo-video ships no mock, and its player class extends a native one.
import { useState } from "react";

export { View as VideoView } from "react-native";

function createPlayer(source: unknown, setUpPlayer?: (player: object) => void) {
  const player = {
    source,
    playing: false,
    status: "readyToPlay",
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    addListener: () => ({ remove: () => {} }),
  };
  setUpPlayer?.(player);
  return player;
}

/** As in the library, a new `source` creates a new player. */
export function useVideoPlayer(source: unknown, setUpPlayer?: (player: object) => void) {
  const [player, setPlayer] = useState(() => createPlayer(source, setUpPlayer));
  if (player.source !== source) setPlayer(createPlayer(source, setUpPlayer));
  return player;
}
