import { v5 } from 'uuid';

const NAMESPACE = '6f1c2f0e-8a53-4a0b-9d55-3c1f6b7a9e21';

/**
 * The id of a record that follows from another. Two phones that take the same step arrive at the
 * same id, so the server keeps one record.
 */
export const deriveId = (parentId: string, step: string): string =>
  v5(`${parentId}/${step}`, NAMESPACE);
