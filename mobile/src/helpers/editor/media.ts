import {
  MAX_VIDEO_BYTES,
  MAX_VIDEO_SECONDS,
  MIN_PHOTOS_TO_PUBLISH,
  type Media,
  type Office,
} from "@meumocho/contracts";

import type { PickedMedia } from "@/services/types";

export type RejectionReason = "video_too_long" | "video_too_large" | "media_limit_reached";

interface ValidatedSelection {
  acceptedFiles: PickedMedia[];
  /** The number of files rejected for each reason. */
  rejectionCounts: Map<RejectionReason, number>;
}

function findRejectionReason(file: PickedMedia, freeCount: number): RejectionReason | null {
  // The server rounds too, because a recording limited to 60 seconds stops a few frames late.
  if (Math.round(file.durationSec ?? 0) > MAX_VIDEO_SECONDS) return "video_too_long";
  if (file.kind === "video" && file.sizeBytes > MAX_VIDEO_BYTES) return "video_too_large";
  return freeCount > 0 ? null : "media_limit_reached";
}

/** Accepts the first `freeCount` of `files` that are within the video limits. */
export function validateSelection(files: PickedMedia[], freeCount: number): ValidatedSelection {
  const acceptedFiles: PickedMedia[] = [];
  const rejectionCounts = new Map<RejectionReason, number>();
  for (const file of files) {
    const reason = findRejectionReason(file, freeCount - acceptedFiles.length);
    if (reason === null) acceptedFiles.push(file);
    else rejectionCounts.set(reason, (rejectionCounts.get(reason) ?? 0) + 1);
  }
  return { acceptedFiles, rejectionCounts };
}

export function countPhotos(media: Media[]): number {
  return media.filter((item) => item.kind === "photo").length;
}

/** A published office must keep the photos that publishing required. */
export function canDeleteMedia(office: Office, item: Media): boolean {
  if (office.status !== "published" || item.kind === "video") return true;
  return countPhotos(office.media) > MIN_PHOTOS_TO_PUBLISH;
}

/** The ids of `media`, with `mediaId` moved to `targetIndex`. */
export function reorderMediaIds(media: Media[], mediaId: string, targetIndex: number): string[] {
  const otherIds = media.map((item) => item.id).filter((id) => id !== mediaId);
  return [...otherIds.slice(0, targetIndex), mediaId, ...otherIds.slice(targetIndex)];
}
