/** The longest side, in pixels, of a stored photo and of its thumbnail. */
export const MAX_PHOTO_SIZE = 2048;
export const THUMBNAIL_SIZE = 512;

export const MAX_ANNOTATIONS = 100;
export const MAX_ANNOTATION_TEXT_LENGTH = 120;
export const MAX_QUOTE_PHOTOS = 20;
