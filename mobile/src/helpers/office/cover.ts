import type { Media } from "@meumocho/contracts";

export function findCover(media: Media[]): Media | undefined {
  return media.find((item) => item.kind === "photo");
}
