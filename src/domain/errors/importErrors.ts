export const IMPORT_ERROR_MESSAGES = {
  noHtmlInArchive: 'No HTML file found in archive.',
  emptyFile: 'This file is empty.',
  unsupportedFile: 'This type of file isn’t supported. Choose an HTML, MHTML, ZIP or PDF file.',
  fileTooLarge: 'This file is larger than 100 MB.',
  archiveTooLarge: 'This archive is larger than 500 MB when unpacked.',
  tooManyArchiveEntries: 'This archive holds more than 20,000 files.',
  embeddedFilesTooLarge: 'This page uses more than 150 MB of images and other files.',
  encryptedArchive: 'This archive is protected with a password. Zip it again without one.',
  damagedArchive: 'This archive is damaged and can’t be opened.',
  damagedMhtml: 'This saved page is damaged and can’t be opened.',
  archiveEntryMissing: 'That page isn’t in this archive.',
  entryChoiceRequired: 'This archive has several pages and no index. Choose the page to convert.',
} as const;
