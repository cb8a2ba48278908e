import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileAccess } from '../types';

export const fileAccess: FileAccess = {
  async shareFile(fileName, chunks) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    for (const chunk of chunks) file.write(chunk, { append: true });
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    // No type filter: storage apps often report JSON as text/plain or application/octet-stream.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      readText: () => file.text(),
    };
  },
};
