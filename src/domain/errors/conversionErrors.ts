export const CONVERSION_ERROR_MESSAGES = {
  insecureUrl: 'Only secure HTTPS links are supported.',
  invalidUrl: 'That doesn’t look like a web address.',
  offline: 'No connection. Import a file or use the editor.',
  unknownHost: 'This site couldn’t be found. Check the address.',
  connectionFailed: 'The site refused the connection. Try again later.',
  invalidCertificate: 'This site’s security certificate can’t be trusted.',
  httpError: 'The site answered with error {statusCode}.',
  loadTimeout: 'The page didn’t load within 30 seconds.',
  unsupportedContent: 'This address isn’t a web page or a PDF.',
  localNavigation: 'Links don’t open from a file or the editor, so nothing leaves this device.',
  pageCrashed: 'The page stopped working. It may be too large for this device.',
  captureFailed: 'The page couldn’t be captured. Reload it and try again.',
  snapshotTooLarge:
    'This page is too large to convert. Try Article mode, or keep only part of it in Select mode.',
  articleTooShort: 'This page has too little text for Article mode.',
  printFailed: 'The PDF couldn’t be created. Try again, or try Article mode.',
  interrupted: 'Pagefold was closed before this conversion finished.',
} as const;
