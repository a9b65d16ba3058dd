import type { Model } from '@/api/types';

export interface FailureDescription {
  title: string;
  cause: string;
  advice: string;
  /** True if the same file could convert on another attempt. */
  isTransient: boolean;
}

type FailedModel = Pick<Model, 'errorCode' | 'sourceFormat' | 'missingFiles'>;

const BUILDING_FORMATS = ['rvt', 'rfa', 'rte', 'rft', 'nwd', 'nwc', 'nwf', 'ifc', 'ifczip'];
const DRAWING_FORMATS = ['dwg', 'dxf', 'dgn', 'dwf', 'dwfx', 'pdf'];
const MAX_LISTED_FILE_COUNT = 8;

function getExportFormat(sourceFormat: string): string {
  if (BUILDING_FORMATS.includes(sourceFormat)) {
    return 'IFC';
  }
  return DRAWING_FORMATS.includes(sourceFormat) ? 'DXF or PDF' : 'STEP';
}

function describeMissingFiles(fileNames: string[]): string {
  if (fileNames.length === 0) {
    return "This assembly refers to files that weren't uploaded with it.";
  }
  const listedNames = fileNames.slice(0, MAX_LISTED_FILE_COUNT).join(', ');
  const unlistedCount = fileNames.length - MAX_LISTED_FILE_COUNT;
  return `This assembly also needs ${listedNames}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}.`;
}

function describePermanent(title: string, cause: string, advice: string): FailureDescription {
  return { title, cause, advice, isTransient: false };
}

function describeTransient(title: string, cause: string, advice: string): FailureDescription {
  return { title, cause, advice, isTransient: true };
}

/** Returns the cause of a failed conversion, and what the user can do about it. */
export function describeFailure({ errorCode, sourceFormat, missingFiles }: FailedModel): FailureDescription {
  const exportFormat = getExportFormat(sourceFormat);
  const exportAdvice = `Export it as ${exportFormat} from the program that made it, and upload that file.`;

  switch (errorCode) {
    case 'FORMAT_NOT_SUPPORTED':
      return describePermanent(
        'Format not supported',
        "This file's content isn't in a format that Cutaway reads.",
        exportAdvice,
      );
    case 'FILE_CORRUPT':
      return describePermanent(
        'The file is damaged',
        'This file is incomplete or damaged.',
        `Check that it opens in the program that made it, then save it again or export it as ${exportFormat}.`,
      );
    case 'FILE_ENCRYPTED':
      return describePermanent(
        'The file is protected',
        'This file is encrypted or needs a password.',
        'Save a copy without protection, and upload that file.',
      );
    case 'VERSION_NOT_SUPPORTED':
      return describePermanent(
        'File version not supported',
        "Cutaway can't read this version of the format.",
        exportAdvice,
      );
    case 'NO_GEOMETRY':
      return describePermanent(
        'Nothing to show',
        'This file has no visible geometry.',
        `Check that the model isn't empty or hidden, then export it as ${exportFormat}.`,
      );
    case 'NO_DISPLAY_GEOMETRY':
      return describePermanent(
        'Saved without display geometry',
        "This file doesn't include the shapes that viewers draw.",
        exportAdvice,
      );
    case 'GEOMETRY_NOT_SUPPORTED':
      return describePermanent(
        'Geometry not supported',
        "This file stores its shapes in a way that Cutaway can't read.",
        exportAdvice,
      );
    case 'REFERENCED_FILES_MISSING':
      return describePermanent(
        'Some files are missing',
        describeMissingFiles(missingFiles),
        'Put the assembly and all of its files in one ZIP, and upload that.',
      );
    case 'ROOT_FILE_AMBIGUOUS':
      return describePermanent(
        'Choose the main file',
        'This ZIP holds more than one model.',
        'Pick the one that you want to open.',
      );
    case 'ROOT_FILE_NOT_FOUND':
      return describePermanent(
        'No model in this ZIP',
        'This ZIP has no file in a supported format.',
        'Add the model or assembly file to the ZIP, and upload it again.',
      );
    case 'ARCHIVE_INVALID':
      return describePermanent(
        "The ZIP can't be opened",
        "This archive is damaged or has file paths that aren't allowed.",
        'Create the ZIP again from the original files.',
      );
    case 'ARCHIVE_TOO_LARGE':
      return describePermanent(
        'The ZIP is too large',
        'This archive has too many files, or is too large once unpacked.',
        'Include only the assembly and the files that it uses.',
      );
    case 'MODEL_TOO_LARGE':
      return describePermanent(
        'The model is too large',
        'This model has more detail than Cutaway can prepare for a phone.',
        'Split it into smaller files, or leave out small parts such as fasteners.',
      );
    case 'CONVERSION_OUT_OF_MEMORY':
      return describePermanent(
        'The model is too complex',
        'Converting this file needed more memory than is available.',
        `Split it into smaller files, or export a simplified version as ${exportFormat}.`,
      );
    case 'CONVERSION_TIMEOUT':
      return describeTransient(
        'Processing took too long',
        'This file did not finish converting in time.',
        `If a retry fails too, export the model as ${exportFormat} or split it into smaller files.`,
      );
    case 'CONVERTER_CRASHED':
      return describeTransient(
        'Processing stopped',
        'The converter stopped unexpectedly while reading this file.',
        `If a retry fails too, export the model as ${exportFormat}.`,
      );
    case 'CONVERTER_UNAVAILABLE':
      return describeTransient(
        'Format unavailable right now',
        "The converter for this format isn't running.",
        `Try again later, or export the model as ${exportFormat}.`,
      );
    case 'STORAGE_FAILED':
      return describeTransient(
        "The result couldn't be saved",
        'Our storage had a problem. Nothing is wrong with your file.',
        'Try again in a few minutes.',
      );
    case 'WORKER_LOST':
      return describeTransient(
        'Processing was interrupted',
        'Our server stopped while converting this file.',
        'Try again in a few minutes.',
      );
    default:
      return describeTransient(
        'Processing failed',
        'Something went wrong while converting this file.',
        `If a retry fails too, export the model as ${exportFormat}.`,
      );
  }
}
