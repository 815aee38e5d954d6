import type { Contact } from './reads';

/** How much of a product or a task goes into a message. */
export const MATTER_LENGTH = 120;

export const farmNames = (farms: readonly Contact[]): string =>
  farms.map(({ farmName }) => farmName).join(', ');
