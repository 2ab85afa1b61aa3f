import type { DocumentPicker } from '@/adapters/deviceApis';

import { uploadFile } from './callServer';

function chooseFiles(mimeType: string, allowsMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeType;
  input.multiple = allowsMultiple;
  input.hidden = true;
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  }).finally(() => input.remove());
}

export const documentPicker: DocumentPicker = {
  async pickFiles({ mimeType, allowsMultiple }) {
    const files = await chooseFiles(mimeType, allowsMultiple);
    return Promise.all(
      files.map(async (file) => ({
        uri: await uploadFile(file, `cache/DocumentPicker/${crypto.randomUUID()}`),
        name: file.name,
      })),
    );
  },
};
