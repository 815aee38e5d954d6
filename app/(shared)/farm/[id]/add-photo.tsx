import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PhotoForm } from '@/features/photos/components/PhotoForm';

export default function AddPhoto(): ReactElement {
  const { id, placeId } = useLocalSearchParams<{ id: string; placeId?: string }>();
  return <PhotoForm farmId={id} placeId={placeId} />;
}
