import type { Dependencies } from "../../dependencies";
import { createNotFoundError } from "../../http/problem";
import { enqueueJob } from "../../jobs/jobQueue";
import { createUnsupportedFileError } from "./convertedFile";
import { convertFile } from "./convertFile";
import { deleteUnusedFilesJob } from "./fileDeletion";
import { buildFileKey } from "./fileKeys";
import type { MediaRow } from "./mediaRows";
import { runPendingUpload } from "./pendingUploads";
import { callStorage } from "./storageCall";

interface ThumbnailUpload {
  ownerId: string;
  officeId: string;
  mediaId: string;
  /** Writes the request's file into `directory`, and returns its path. */
  receiveFile(directory: string): Promise<string>;
}

/** Stores the thumbnail under `videoFileId`, and returns its thumbhash. */
function storeThumbnail(
  dependencies: Dependencies,
  upload: ThumbnailUpload,
  videoFileId: string,
): Promise<string | null> {
  const { logger, mediaStorage } = dependencies;
  return runPendingUpload(dependencies, ({ directory }) =>
    callStorage(logger, async () => {
      const sourcePath = await upload.receiveFile(directory);
      const { attributes, outputs } = await convertFile(sourcePath, upload.ownerId);
      const thumbnail = outputs.find(({ variant }) => variant === "thumbnail");
      if (!thumbnail) throw createUnsupportedFileError();
      await mediaStorage.putFile(buildFileKey(videoFileId, "thumbnail"), thumbnail.path);
      return attributes.thumbhash;
    }),
  );
}

/**
 * The client extracts the frame, because the server has no video decoder. Stored files are
 * immutable, so a video that has a thumbnail keeps it.
 */
export async function uploadVideoThumbnail(
  dependencies: Dependencies,
  upload: ThumbnailUpload,
): Promise<MediaRow> {
  const { db, jobQueue } = dependencies;
  const video = await db
    .selectFrom("media")
    .innerJoin("offices", "offices.id", "media.officeId")
    .selectAll("media")
    .where("media.id", "=", upload.mediaId)
    .where("kind", "=", "video")
    .where("officeId", "=", upload.officeId)
    .where("ownerId", "=", upload.ownerId)
    .executeTakeFirstOrThrow(() => createNotFoundError("video", upload.mediaId));
  if (video.thumbhash !== null) return video;

  const { fileId } = video;
  const thumbhash = await storeThumbnail(dependencies, upload, fileId);
  await db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable("media")
      .set({ thumbhash })
      .where("fileId", "=", fileId)
      .execute();
    // Deletes the thumbnail if the video was deleted during the upload.
    await enqueueJob(jobQueue, transaction, deleteUnusedFilesJob, { fileId });
  });
  return { ...video, thumbhash };
}
