/** The files that are stored for a file id: two for a photo, one for a video. */
const FILE_VARIANTS = {
  photo: { suffix: ".jpg", contentType: "image/jpeg" },
  thumbnail: { suffix: "-thumbnail.webp", contentType: "image/webp" },
  video: { suffix: ".mp4", contentType: "video/mp4" },
};

export type FileVariant = keyof typeof FILE_VARIANTS;

export function buildFileKey(fileId: string, variant: FileVariant): string {
  return fileId + FILE_VARIANTS[variant].suffix;
}

export function listFileKeys(fileId: string): string[] {
  return Object.values(FILE_VARIANTS).map(({ suffix }) => fileId + suffix);
}

/** The URL needs no access token: a file id is random, and only those who see the office get it. */
export function buildFileUrl(origin: string, fileId: string, variant: FileVariant): string {
  return `${origin}/media/${buildFileKey(fileId, variant)}`;
}

/** Returns undefined unless `key` has the form that `buildFileKey` returns. */
export function getContentType(key: string): string | undefined {
  const suffix = /^[0-9a-f-]{36}(.+)$/.exec(key)?.[1];
  return Object.values(FILE_VARIANTS).find((variant) => variant.suffix === suffix)?.contentType;
}
