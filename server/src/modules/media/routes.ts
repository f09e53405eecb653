import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { deleteMedia, reorderMedia } from "./editMedia";
import { toOwnerMedia } from "./mediaRows";
import { receiveFile } from "./receiveFile";
import { serveFile } from "./serveFile";
import { uploadMedia } from "./uploadMedia";
import { uploadVideoThumbnail } from "./uploadVideoThumbnail";

export const mediaRoutes = [
  defineRoute(endpoints.uploadMedia, async (dependencies, context) => {
    const { user, params, headers, origin, request, response } = context;
    const row = await uploadMedia(dependencies, {
      ownerId: user.id,
      officeId: params.id,
      idempotencyKey: headers["idempotency-key"],
      receiveFile: (directory) => receiveFile(request, response, directory),
    });
    return toOwnerMedia(row, origin);
  }),
  defineRoute(endpoints.uploadVideoThumbnail, async (dependencies, context) => {
    const { user, params, origin, request, response } = context;
    const row = await uploadVideoThumbnail(dependencies, {
      ownerId: user.id,
      officeId: params.id,
      mediaId: params.mediaId,
      receiveFile: (directory) => receiveFile(request, response, directory),
    });
    return toOwnerMedia(row, origin);
  }),
  defineRoute(endpoints.reorderMedia, async (dependencies, { user, params, body, origin }) => {
    const rows = await reorderMedia(dependencies, user.id, params.id, body.mediaIds);
    return { media: rows.map((row) => toOwnerMedia(row, origin)) };
  }),
  defineRoute(endpoints.deleteMedia, (dependencies, { user, params }) =>
    deleteMedia(dependencies, user.id, params.id, params.mediaId),
  ),
  defineRoute(endpoints.getMediaFile, (dependencies, { params, request, response }) =>
    serveFile(dependencies, params.key, request, response),
  ),
];
