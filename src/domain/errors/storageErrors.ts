export const STORAGE_ERROR_MESSAGES = {
  storageFull: 'Not enough space.',
  fileMissing: 'The file is no longer on this phone.',
} as const;
