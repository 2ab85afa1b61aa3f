export const STAYS_PROTECTED_MESSAGE = 'The result stays protected with the same password.';

export const UNPROTECTED_EXPORT_MESSAGE =
  'This PDF is protected, but anyone can open what you export from it.';
