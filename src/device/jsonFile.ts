import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function shareJson(name: string, value: unknown): Promise<void> {
  const file = new File(Paths.cache, `${name}.json`);
  file.write(JSON.stringify(value, null, 2));
  await shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
    dialogTitle: name,
  });
}
