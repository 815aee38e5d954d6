import { router, type Href } from 'expo-router';

/** A screen opened by a link has nothing behind it, so it falls back to `home`. */
export const goBack = (home: Href = '/'): void =>
  router.canGoBack() ? router.back() : router.replace(home);
