import type { Scene } from "../scene";
import { authScenes } from "./auth";
import { notificationScenes } from "./notifications";
import { officeScenes } from "./office";
import { profileScenes } from "./profile";
import { searchScenes } from "./search";

export const scenes: Scene[] = [
  // One file for each domain.
  ...authScenes,
  ...notificationScenes,
  ...officeScenes,
  ...profileScenes,
  ...searchScenes,
];
