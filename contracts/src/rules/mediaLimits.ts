export const MEGABYTE = 1024 * 1024;

export const MAX_MEDIA_PER_OFFICE = 20;
export const MAX_PHOTO_BYTES = 20 * MEGABYTE;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const MAX_VIDEO_BYTES = 100 * MEGABYTE;
export const MAX_VIDEO_SECONDS = 60;
