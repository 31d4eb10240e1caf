export const FILE_FORMATS = ['pdf', 'xlsx'] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];

export const CONTENT_TYPES: Record<FileFormat, string> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;
export const MAX_FILES_PER_OWNER = 20;
export const FILE_RETENTION_DAYS = 7;

/** Replaces the characters of `name` that a file system or an HTTP header may reject. */
export const sanitizeFileName = (name: string): string =>
  name.replace(/[^\p{L}\p{M}\p{N} ._-]+/gu, '-');
