export const IMPORT_ERROR_MESSAGES = {
  noHtmlInArchive: 'No HTML file found in archive.',
} as const;
