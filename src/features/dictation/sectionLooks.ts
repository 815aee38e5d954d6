import type { PillLook } from '@/components/Pill';
import type { Section } from '@/core/records/draft';

/** Amber is left for doubts. */
export const SECTION_LOOKS: Record<Section, PillLook> = {
  diagnosis: { tone: 'quiet', icon: 'search' },
  recommendations: { tone: 'good', icon: 'bulb' },
  purchases: { tone: 'info', icon: 'cart' },
  reminders: { tone: 'brand', icon: 'alarm' },
};
