import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../deviceApis';

export const documentPicker: DocumentPicker = {
  async pickFiles({ mimeType, allowsMultiple }) {
    const { assets } = await getDocumentAsync({
      type: mimeType,
      multiple: allowsMultiple,
      copyToCacheDirectory: true,
    });
    return assets?.map(({ uri, name }) => ({ uri, name })) ?? [];
  },
};
