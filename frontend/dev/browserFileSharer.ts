import type { FileSharer } from '@/services/fileSharer';

async function downloadFile(fileName: string, url: string): Promise<void> {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

/** Downloads the file instead of sharing it. */
export const browserFileSharer: FileSharer = {
  sharePngImage: (uri) => downloadFile('fernstone-card.png', uri),
  shareCsvText: (fileName, csvText) =>
    downloadFile(fileName, URL.createObjectURL(new Blob([csvText]))),
};
