/** The files that are stored for a file id: a photo or a video, and its thumbnail. */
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

const FILE_KEY_PATTERN = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(.+)$/;

export function getContentType(variant: FileVariant): string {
  return FILE_VARIANTS[variant].contentType;
}

/** The inverse of `buildFileKey`. Returns null for any other string. */
export function parseFileKey(key: string): { fileId: string; variant: FileVariant } | null {
  const [, fileId, suffix] = FILE_KEY_PATTERN.exec(key) ?? [];
  const variants = Object.keys(FILE_VARIANTS) as FileVariant[];
  const variant = variants.find((name) => FILE_VARIANTS[name].suffix === suffix);
  return fileId && variant ? { fileId, variant } : null;
}
