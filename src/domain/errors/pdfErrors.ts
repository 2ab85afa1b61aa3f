export const PDF_ERROR_MESSAGES = {
  incorrectPassword: 'Incorrect password.',
  passwordRequired: 'This document is protected. Enter its password.',
  damagedPdf: 'This PDF is damaged and can’t be read.',
  notPdf: 'This file isn’t a PDF.',
  pdfTooLarge: 'This PDF is larger than 200 MB.',
} as const;
