// expo-video ships no mock, and its player class extends a native one.
import { EventEmitter } from "node:events";

import { useState } from "react";

export { View as VideoView } from "react-native";

function createPlayer(source: unknown, setUpPlayer?: (player: object) => void) {
  const emitter = new EventEmitter();
  const player = {
    source,
    playing: false,
    status: "readyToPlay",
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    currentTime: 0,
    seekBy: (seconds: number) => void (player.currentTime += seconds),
    replaceAsync: async () => player.emit("statusChange", { status: "readyToPlay" }),
    emit: (eventName: string, payload: object) => void emitter.emit(eventName, payload),
    addListener(eventName: string, listener: (payload: object) => void) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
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
