import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/auth/session';
import { useSession } from '@/auth/store';
import { photoFileName, photoPath, type PhotoSize } from '@/core/photos';
import type { PhotoFiles } from '@/device/photoFiles';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** A photo on a weak signal. */
const TIMEOUT_MS = 120_000;
const TRY_AGAIN_MS = 10_000;

/** Each picture is downloaded once and kept, so what was seen stays visible with no signal. */
async function findPicture(
  files: PhotoFiles,
  id: string,
  size: PhotoSize,
  signal: AbortSignal,
): Promise<string | null> {
  const name = photoFileName(id, size);
  const kept = (await files.uriOf(name)) ?? (await files.uriOf(photoFileName(id, 'full')));
  if (kept) return kept;
  const { data, headers } = await api.http.get<ArrayBuffer>(photoPath(id, size), {
    responseType: 'arraybuffer',
    timeout: TIMEOUT_MS,
    signal,
  });
  // A hotel's login page also comes with a 200.
  if (headers['content-type'] !== 'image/jpeg') return null;
  await files.save(name, new Uint8Array(data));
  return files.uriOf(name);
}

/** The address of a photo's picture on this phone. It is null while that cannot be fetched. */
export function usePicture(id: string, size: PhotoSize): UseQueryResult<string | null> {
  const { photoFiles } = useSession();
  const isOnline = useSyncStatus('connection') === 'online';
  return useQuery({
    queryKey: ['picture', id, size],
    queryFn: ({ signal }) => findPicture(photoFiles, id, size, signal).catch(() => null),
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    refetchInterval: ({ state }) => isOnline && !state.data && TRY_AGAIN_MS,
  });
}
