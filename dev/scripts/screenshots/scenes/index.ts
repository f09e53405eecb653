import type { Scene } from "../scene";
import { authScenes } from "./auth";
import { profileScenes } from "./profile";

export const scenes: Scene[] = [
  // One file for each domain.
  ...authScenes,
  ...profileScenes,
];
