import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function shareTextFile(fileName: string, text: string): Promise<void> {
  // The other app may read a file after the sheet has closed, so it stays until the next share.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();

  const file = new File(folder, fileName);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/plain' });
}
