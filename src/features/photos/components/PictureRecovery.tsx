import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '@/auth/store';
import { showFailure } from '@/features/saving/failureText';
import { recoverPicture } from '../drafts';

/** If the app was ended behind the camera, this leads back to the photo that was being added. */
export function PictureRecovery(): null {
  const session = useSession();
  const recover = useEffectEvent(async () => {
    const farmId = await recoverPicture(session);
    if (farmId) router.push(`/farm/${farmId}/add-photo`);
  });
  useEffect(() => void recover().catch(showFailure), []);
  return null;
}
