import type { Instant } from '@/core/days';
import { ProblemError } from '@/core/problems';
import type { Task } from '@/core/records/entities';
import { nextInstance, nextInstanceId } from '@/core/recurrence';
import { overwrite } from '@/core/sync/merge';
import type { Fields } from '@/core/sync/protocol';
import { validRecord } from '@/core/sync/validate';
import type { Desk, Held } from './desk';

/** A series' next instance, worked out from the stored task and not from what was sent. */
export async function successor(desk: Desk, sent: Fields, stamp: Instant): Promise<Held> {
  const held = await desk.mustFindOwn(sent, 'previousId', 'task');
  const previous = held.copy as Task;
  const neverRepeated =
    previous.recurrence === 'none' && !previous.previousId && !held.copy.stamps?.recurrence;
  if (sent.id !== nextInstanceId(previous.id) || neverRepeated) {
    throw new ProblemError({ code: 'notAllowed', field: 'previousId' });
  }
  // The series has ended. Made as deleted, the instance leaves its sender's phone, and whatever
  // that phone went on to do with it is accepted and ignored.
  const ended = { ...previous, id: sent.id, previousId: previous.id, deletedAt: stamp };
  const next = (!previous.deletedAt && nextInstance(previous)) || ended;
  return { ...held, copy: validRecord('task', { ...next, updatedAt: stamp }) };
}

/** A phone that answers a task may not have heard yet that it repeats. */
export async function continueSeries(desk: Desk): Promise<void> {
  const nextOnes = desk.changed().flatMap(({ entity, copy }) => {
    const isAnswered = entity === 'task' && copy.status !== 'open' && !copy.deletedAt;
    const payload = isAnswered && nextInstance(copy as Task);
    return payload ? { entity, payload, stamp: copy.updatedAt } : [];
  });
  await desk.prepare(nextOnes);
  for (const { payload, stamp } of nextOnes) {
    if (await desk.find(payload.id)) continue;
    await desk.attempt(async () => desk.put(await successor(desk, payload, stamp)));
  }
}

/** Stops the instances that arrived before the news that their series was stopped. */
export async function stopSuccessors(desk: Desk, taskId: string, stamp: Instant): Promise<void> {
  for (let id = nextInstanceId(taskId); ; id = nextInstanceId(id)) {
    const next = await desk.findOwn(id, 'task');
    if (!next) return;
    const wasRestarted = (next.copy.stamps?.recurrence ?? '') > stamp;
    if (wasRestarted) return;
    if (!next.copy.deletedAt && next.copy.recurrence !== 'none') {
      desk.revise(next, overwrite(next.copy, { recurrence: 'none' }, stamp));
    }
  }
}
