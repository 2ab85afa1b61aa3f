import { AppError } from './errors';
import { collapseWhitespace } from './textKeys';

export const MAX_FOLDER_NAME_LENGTH = 60;
export const MAX_LABEL_NAME_LENGTH = 30;

/** Returns the trimmed name of a document, folder or label. `maxLength` counts code points. */
export function parseName(text: string, maxLength: number): string {
  const name = collapseWhitespace(text).normalize('NFC');
  const { length } = Array.from(name);
  if (length === 0) throw new AppError('nameEmpty', 'name is empty');
  if (length > maxLength) {
    throw new AppError('nameTooLong', `name length ${length} exceeds maxLength ${maxLength}`, {
      maxLength,
    });
  }
  return name;
}
