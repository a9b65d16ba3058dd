export interface UploadRules {
  formats: readonly { extensions: readonly string[] }[];
  maxSourceSizeBytes: number;
}

export type UploadRejection = 'FORMAT_NOT_SUPPORTED' | 'FILE_TOO_LARGE' | 'FILE_EMPTY';

export const BYTES_PER_CREDIT = 50 * 1024 * 1024;

export function calculateCreditCost(sourceSizeBytes: number): number {
  return Math.max(1, Math.ceil(sourceSizeBytes / BYTES_PER_CREDIT));
}

/** Returns the lower-case extension, or an empty string. The version number of Creo's `base.prt.3` is skipped. */
export function getFileExtension(fileName: string): string {
  const normalizedName = fileName.trim().toLowerCase();
  const match = /\.(prt|asm)\.\d+$/.exec(normalizedName) ?? /\.([^.]+)$/.exec(normalizedName);
  return match?.[1] ?? '';
}

/** Returns why the file cannot be uploaded, or null if it can. */
export function validateUpload(file: { name: string; sizeBytes: number }, rules: UploadRules): UploadRejection | null {
  const extension = getFileExtension(file.name);
  if (!rules.formats.some(format => format.extensions.includes(extension))) {
    return 'FORMAT_NOT_SUPPORTED';
  }
  if (file.sizeBytes > rules.maxSourceSizeBytes) {
    return 'FILE_TOO_LARGE';
  }
  return file.sizeBytes === 0 ? 'FILE_EMPTY' : null;
}
