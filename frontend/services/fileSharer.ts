import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the system share sheet. */
export interface FileSharer {
  sharePngImage(uri: string): Promise<void>;
  shareCsvText(fileName: string, csvText: string): Promise<void>;
}

export const expoFileSharer: FileSharer = {
  sharePngImage: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
  async shareCsvText(fileName, csvText) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(csvText);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
