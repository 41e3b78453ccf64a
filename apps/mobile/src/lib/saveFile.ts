import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const exportFile = (name: string): File => new File(Paths.cache, name);

export async function offerJsonFile(name: string, json: string): Promise<void> {
  const file = exportFile(name);
  await file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Android's share sheet returns before the receiving app has read the file, so it cannot go at once. */
export function forgetOfferedFile(name: string): void {
  const file = exportFile(name);
  if (file.exists) file.delete();
}
