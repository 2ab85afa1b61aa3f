export const STORAGE_ERROR_MESSAGES = {
  storageFull: 'Not enough space.',
  fileMissing: 'The file is no longer on this device.',
  documentNotFound: 'This document is no longer in your Library.',
  databaseTooNew: 'Your Library was saved by a newer version of Pagefold. Update the app.',
  nameEmpty: 'Enter a name.',
  nameTooLong: 'Use {maxLength} characters or fewer.',
  duplicateFolderName: 'There’s already a folder with this name.',
  duplicateLabelName: 'There’s already a label with this name.',
} as const;
