import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { deleteMedia, reorderMedia } from "./editMedia";
import { toMedia } from "./mediaRows";
import { receiveFile } from "./receiveFile";
import { serveFile } from "./serveFile";
import { uploadMedia } from "./uploadMedia";

export const mediaRoutes = [
  defineRoute(endpoints.uploadMedia, async (dependencies, context) => {
    const { user, params, headers, origin, request, response } = context;
    const row = await uploadMedia(dependencies, {
      ownerId: user.id,
      officeId: params.id,
      idempotencyKey: headers["idempotency-key"],
      receiveFile: (directory) => receiveFile(request, response, directory),
    });
    return toMedia(row, origin);
  }),
  defineRoute(endpoints.reorderMedia, async (dependencies, { user, params, body, origin }) => {
    const rows = await reorderMedia(dependencies, user.id, params.id, body.mediaIds);
    return { media: rows.map((row) => toMedia(row, origin)) };
  }),
  defineRoute(endpoints.deleteMedia, (dependencies, { user, params }) =>
    deleteMedia(dependencies, user.id, params.id, params.mediaId),
  ),
  defineRoute(endpoints.getMediaFile, (dependencies, { params, request, response }) =>
    serveFile(dependencies, params.key, request, response),
  ),
];
