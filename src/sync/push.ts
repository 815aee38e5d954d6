import { sql } from 'kysely';
import { ApiError, isRefusal, readProblem } from '@/api/failures';
import { ProblemError, type Problem } from '@/core/problems';
import type { Change, Pushed } from '@/core/sync/protocol';
import { anyOf, type Writer } from '@/db/rows';
import type { Queued } from '@/db/schema';
import { inBatches, sendOrHalve } from './batches';
import { newestMark, readProgress, saveProgress } from './progress';
import { dependentsOf, readActions, type QueuedAction } from './queue';
import { dequeue, layOver } from './rebase';
import { owesCopies } from './restore';
import type { Round } from './round';

const toChange = ({ id, actionId, entity, payload, isCreate, basis }: Queued): Change => ({
  id,
  actionId,
  entity,
  payload,
  create: isCreate || undefined,
  basis: basis ?? undefined,
});

/** Counts a try that did not get the changes through, with the reason if it was a refusal. */
async function noteTry(writer: Writer, changes: Queued[], problem: Problem | null): Promise<void> {
  await writer.db
    .updateTable('pendingChange')
    .set({ attempts: sql`attempts + 1`, problem })
    .where('position', 'in', anyOf(changes.map(({ position }) => position)))
    .execute();
  if (problem) writer.changed.add('pendingChange');
}

/** Sends the queue in order, one batch at a time. */
export async function push({ logbook, calls, onFault }: Round): Promise<void> {
  const actions = await readActions(logbook.db);
  const failed = actions.filter(([first]) => first.problem);
  let waiting = dependentsOf(failed, actions);

  async function refuse(writer: Writer, action: QueuedAction, problem: Problem): Promise<void> {
    // It was in the same batch as the action that it needs.
    if (waiting.has(action)) return;
    await noteTry(writer, action, problem);
    failed.push(action);
    waiting = dependentsOf(failed, actions);
    onFault(new ProblemError(problem));
  }

  /** Gives whether every action got a final answer. */
  async function settle(writer: Writer, batch: QueuedAction[], answer: Pushed): Promise<boolean> {
    const results = new Map(answer.results.map((result) => [result.id, result]));
    const accepted: Queued[] = [];
    let isSettled = true;
    for (const action of batch) {
      const { status = 500, problem } = results.get(action[0].id) ?? {};
      if (status < 300) accepted.push(...action);
      else if (isRefusal(status)) await refuse(writer, action, readProblem(problem));
      else isSettled = false;
    }
    const corrected = new Set(answer.results.map(({ record }) => record?.id));
    await dequeue(
      writer,
      accepted,
      (base, change) => results.get(change.id)?.record ?? layOver(base, change),
      accepted.map(({ recordId }) => recordId).filter((id) => !corrected.has(id)),
    );
    const { mark, caughtUp } = answer;
    await saveProgress(writer, caughtUp ? { cursor: mark, mark: '' } : { mark });
    return isSettled;
  }

  async function send(candidates: QueuedAction[]): Promise<void> {
    const batch = candidates.filter((action) => !waiting.has(action));
    if (batch.length === 0) return;
    const changes = batch.flat();
    try {
      const progress = await readProgress(logbook.db);
      // A phone with copies still owed holds more than its cursor says.
      const since = (await owesCopies(logbook.db)) ? '' : progress.cursor;
      const answer = await calls.push(changes.map(toChange), since, newestMark(progress));
      const isSettled = await logbook.write((writer) => settle(writer, batch, answer));
      if (!isSettled) throw new ApiError('serverFault', { code: 'serverFault' });
    } catch (error) {
      if (error instanceof ApiError) await logbook.write((w) => noteTry(w, changes, null));
      throw error;
    }
  }

  const unrefused = actions.filter(([first]) => !first.problem);
  for (const batch of inBatches(unrefused, (action) => action.map(({ payload }) => payload))) {
    await sendOrHalve(batch, send, (action, { problem }) =>
      logbook.write((writer) => refuse(writer, action, problem ?? { code: 'invalid' })),
    );
  }
}
