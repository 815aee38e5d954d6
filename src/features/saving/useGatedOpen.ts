import { router, type Href } from 'expo-router';
import { useGate } from './useGate';

/** Opens a screen whose purpose is to write. After the trial it opens Plans instead. */
export function useGatedOpen(): (href: Href) => void {
  const mayWrite = useGate();
  return (href) => {
    if (mayWrite()) router.push(href);
  };
}
