import { z } from "zod";

import { createDiskMediaStorage } from "./diskMediaStorage";
import type { MediaStorage } from "./mediaStorage";
import { createS3MediaStorage } from "./s3MediaStorage";

const S3_TIMEOUT_MS = 15_000;

export const mediaStorageSchema = z.discriminatedUnion("MEDIA_STORAGE", [
  z.object({
    MEDIA_STORAGE: z.literal("disk").optional(),
    MEDIA_DIRECTORY: z.string().default(".media"),
  }),
  z.object({
    MEDIA_STORAGE: z.literal("s3"),
    S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
    S3_REGION: z.string().default("us-east-1"),
    S3_BUCKET: z.string(),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
  }),
]);

export function createMediaStorage(settings: z.output<typeof mediaStorageSchema>): MediaStorage {
  if (settings.MEDIA_STORAGE !== "s3") return createDiskMediaStorage(settings.MEDIA_DIRECTORY);
  return createS3MediaStorage({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    bucket: settings.S3_BUCKET,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    timeoutMs: S3_TIMEOUT_MS,
  });
}
