import { ApiError } from '@/api/client';
import { InvalidPackageError } from '@/domain/manifest';
import { formatBytes } from '@/utils/format';
import { InsufficientSpaceError } from './storage';

export const INVALID_PACKAGE_MESSAGE = "This file can't be opened";

export const UPLOAD_REJECTION_MESSAGES = {
  FORMAT_NOT_SUPPORTED: 'Format not supported',
  FILE_TOO_LARGE: 'File too large (max 500 MB)',
  FAILED_STORAGE_FULL: 'Your failed models take up more than 2 GB. Delete some of them to upload again.',
  FILE_EMPTY: 'This file is empty',
};

const API_ERROR_MESSAGES: Partial<Record<ApiError['code'], string>> = {
  ...UPLOAD_REJECTION_MESSAGES,
  NETWORK_ERROR: "Can't reach Cutaway. Check your connection and try again.",
  SERVICE_UNAVAILABLE: 'Cutaway is unavailable right now. Try again in a few minutes.',
  INTERNAL_ERROR: 'Something went wrong on our side. Try again in a moment.',
  RATE_LIMITED: 'Too many attempts. Wait a few minutes and try again.',
  UNAUTHORIZED: 'Your session has expired. Sign in again.',
  NOT_FOUND: 'This model no longer exists.',
  EMAIL_INVALID: 'Enter a valid email address.',
  CODE_INCORRECT: "That code isn't right. Check the email and try again.",
  CODE_EXPIRED: 'That code has expired. Request a new one.',
  MAIL_UNAVAILABLE: "We couldn't send the email. Try again in a few minutes.",
  NAME_INVALID: 'Use a name of 1 to 120 characters.',
  INSUFFICIENT_CREDITS: "You don't have enough credits.",
  MODEL_NOT_READY: "This model isn't ready yet.",
  ATTEMPTS_EXHAUSTED: 'No attempts are left for this model.',
  CHECKOUT_UNAVAILABLE: "Buying credits isn't available right now.",
};

/** Returns the text that tells the user what went wrong and what to do. */
export function describeError(error: unknown): string {
  if (error instanceof InsufficientSpaceError) {
    return `Not enough space on this device. Free up ${formatBytes(error.missingBytes)} and try again.`;
  }
  if (error instanceof InvalidPackageError) {
    return INVALID_PACKAGE_MESSAGE;
  }
  return (error instanceof ApiError && API_ERROR_MESSAGES[error.code]) || 'Something went wrong. Try again.';
}
