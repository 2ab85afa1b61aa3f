export const STAYS_PROTECTED_MESSAGE = 'The copy keeps its password protection.';

export const UNPROTECTED_EXPORT_MESSAGE =
  'This PDF is protected, but anyone can open what you export from it.';
