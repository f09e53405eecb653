import { z } from "zod";

import { idField } from "../input/fields";
import { MAX_MEDIA_PER_OFFICE } from "../rules/mediaLimits";
import { idempotencyHeadersSchema, idParamsSchema, idSchema } from "./common";
import type { EndpointTable } from "./endpoint";

export const mediaSchema = z.object({
  id: idSchema,
  officeId: idSchema,
  kind: z.enum(["photo", "video"]),
  fileId: idSchema,
  url: z.string(),
  /** Null for a video without a still image, like `thumbhash`. */
  thumbnailUrl: z.string().nullable(),
  /** A base64 ThumbHash, to show while the photo loads. */
  thumbhash: z.string().nullable(),
  /** In pixels, as displayed. */
  width: z.int(),
  height: z.int(),
  position: z.int(),
  durationSec: z.int().nullable(),
  idempotencyKey: z
    .string()
    .optional()
    .describe("Of the upload, if it had one. For the owner only"),
});

export type Media = z.output<typeof mediaSchema>;

const mediaParamsSchema = idParamsSchema.extend({ mediaId: idField });

export const mediaEndpoints = {
  uploadMedia: {
    method: "post",
    path: "/offices/:id/media",
    summary: "Append a photo (JPEG, PNG, WebP) or a video (MP4, MOV) to an office",
    access: "advertiser",
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    isUpload: true,
    status: 201,
    response: mediaSchema,
  },
  uploadVideoThumbnail: {
    method: "post",
    path: "/offices/:id/media/:mediaId/thumbnail",
    summary: "Set a video's still image (JPEG, PNG, WebP), unless it has one",
    access: "advertiser",
    params: mediaParamsSchema,
    isUpload: true,
    status: 200,
    response: mediaSchema,
  },
  reorderMedia: {
    method: "put",
    path: "/offices/:id/media/order",
    summary: "Reorder all of an office's media; the first photo is the cover",
    access: "advertiser",
    params: idParamsSchema,
    body: z.object({ mediaIds: z.array(idField).max(MAX_MEDIA_PER_OFFICE) }),
    status: 200,
    response: z.object({ media: z.array(mediaSchema) }),
  },
  deleteMedia: {
    method: "delete",
    path: "/offices/:id/media/:mediaId",
    summary: "Delete a photo or video",
    access: "advertiser",
    params: mediaParamsSchema,
    status: 204,
  },
  getMediaFile: {
    method: "get",
    path: "/media/:key",
    summary: "Download a photo, thumbnail or video, whole or by byte range",
    access: "public",
    params: z.object({ key: z.string() }),
    status: 200,
    responseContentType: "*/*",
  },
} as const satisfies EndpointTable;
