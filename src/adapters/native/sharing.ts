import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../deviceApis';

export const sharing: Sharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
