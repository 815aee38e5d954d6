import type { Day } from '@/core/days';
import { deriveId } from '@/core/ids';
import type { Visit } from '@/core/records/entities';
import type { Action } from '@/db/action';

type Plan = { farmId: string; scheduledFor: Day; placeId?: string | null };

export async function planVisit(action: Action, plan: Plan): Promise<Visit> {
  const { adviserId } = await action.get('farm', plan.farmId);
  return action.create('visit', { ...plan, adviserId });
}

/** The original stays on record, and anything dictated for it moves on to its successor. */
export async function rescheduleVisit(action: Action, id: string, day: Day): Promise<Visit> {
  const { farmId, adviserId, placeId, transcript, language } = await action.get('visit', id);
  await action.update('visit', id, { status: 'rescheduled', rescheduledTo: day });
  return action.create('visit', {
    id: deriveId(id, 'rescheduled'),
    farmId,
    adviserId,
    placeId,
    scheduledFor: day,
    transcript,
    language,
    structuring: transcript ? 'pending' : null,
  });
}

export async function cancelVisit(action: Action, id: string): Promise<void> {
  await action.update('visit', id, { status: 'cancelled' });
}
