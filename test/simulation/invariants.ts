import assert from 'node:assert/strict';
import { ApiError } from '@/api/client';
import type { Account } from '@/core/accounts';
import { ProblemError } from '@/core/problems';
import { ENTITIES } from '@/core/records/entities';
import { nextInstanceId } from '@/core/recurrence';
import { readCopies } from '@/db/rows';
import type { Phone } from '@/test/support/phone';
import { REFUSED } from './deeds';
import { DISK_FAULT } from './faults';
import { valueOf, type Write } from './ledger';
import type { World } from './world';

type Truth = Map<string, Record<string, any>>;

/** Checked on every answer that a server gives, so a leak cannot hide by being overwritten. */
export function checkAnswer({ ledger }: World, { id, role }: Account, body: string) {
  const { records = {}, results = [] } = JSON.parse(body);
  const sent = [...Object.values(records).flat(), ...results.flatMap(({ record }) => record ?? [])];
  assert(!JSON.stringify(sent).includes(REFUSED), 'Half of a refused action was applied');
  for (const record of sent) {
    if (record.previousId && record.deletedAt && !record.stamps) ledger.dropped.add(record.id);
    if ('ownerId' in record) assert.equal(record[`${role}Id`], id, "Somebody got another's farm");
    if (record.voiceAssistant) assert.equal(record.id, id, "Somebody got another's settings");
    if (role !== 'owner' || !('transcript' in record)) continue;
    const isHidden = !record.transcript && !record.draft;
    assert(isHidden && (record.status === 'done' || !record.diagnosis), 'An owner got a draft');
  }
}

async function checkPhone(phone: Phone, fresh: Phone) {
  assert.deepEqual(await phone.failed(), [], 'A proper change was refused');
  assert.equal(await phone.pending(), 0, 'A queue did not drain');
  for (const fault of phone.faults as Error[]) {
    const isKnown = fault instanceof ApiError || fault instanceof ProblemError;
    if (!isKnown && fault.message !== DISK_FAULT) throw fault;
  }
  const contents = fresh.contents();
  const farms = new Set(contents.filter(({ entity }) => entity === 'farm').map((f) => f['id']));
  const strange = contents.filter((row) => row['farmId'] && !farms.has(row['farmId']));
  assert.deepEqual(strange, [], "Somebody got a record of another's farm");
  const [held, expected] = [phone.contents(), contents].map((rows) =>
    rows.map((row) => JSON.stringify({ ...row, stamps: undefined })),
  );
  const difference = (a: string[], b: string[]) => a.filter((row) => !b.includes(row));
  assert.deepEqual(
    difference(held, expected),
    difference(expected, held),
    'A phone differs from a fresh install',
  );
}

/** The writes that may be the last word: those that nobody knowingly replaced. */
function contenders(world: World, writes: Write[]): Write[] {
  const edits = writes.filter(({ saw }) => saw !== undefined);
  const isOnTime = edits.every(({ isAhead, isBehind }) => !isAhead && !isBehind);
  if (isOnTime && world.stage.clock) return edits.slice(-1);
  return edits.filter((write, index) => {
    // A restored server forgets having capped a stamp, and caps it again, later.
    if (world.hasRestore && write.isAhead) return true;
    const isTraceable =
      /w\d+x/.test(write.value) && writes.filter(({ value }) => value === write.value).length === 1;
    return !edits
      .slice(index + 1)
      .some(({ author, saw }) =>
        isTraceable ? saw === write.value : author === write.author && !world.hasRestore,
      );
  });
}

function checkValues(world: World, truth: Truth) {
  const { made, deleted, histories } = world.ledger;
  for (const id of made) assert(truth.has(id), `A record was lost: ${id}`);
  for (const id of deleted) assert(truth.get(id)?.deletedAt, `A deleted record returned: ${id}`);
  for (const { id, fields, writes } of histories.values()) {
    const record = truth.get(id)!;
    const allowed = contenders(world, writes).map(({ value }) => value);
    // Edits to a dropped instance were ignored, and after a restore it can be made anew.
    if (world.hasRestore && world.ledger.dropped.has(id)) continue;
    if (record.deletedAt || allowed.length === 0) continue;
    const story = `${fields} of ${id} is ${valueOf(record, fields)}: ${JSON.stringify(writes)}`;
    assert(allowed.includes(valueOf(record, fields)), `The wrong write won. The ${story}`);
  }
}

function checkDictations({ ledger: { dictated }, hasRestore }: World, truth: Truth) {
  for (const { visitId, word, author } of dictated) {
    const isShared = dictated.some((other) => other.visitId === visitId && other.author !== author);
    if (hasRestore && isShared) continue;
    const { transcript, structuring, deletedAt } = truth.get(visitId)!;
    if (deletedAt) continue;
    assert.equal(transcript.split(word).length, 2, `"${word}" is not once in: ${transcript}`);
    assert.equal(structuring, 'ready', `A dictation was left unsorted: ${visitId}`);
  }
}

function checkTasks({ ledger }: World, truth: Truth) {
  const tasks = [...truth.values()].filter(({ entity }) => entity === 'task');
  const isSame = (a, b) => a.visitId === b.visitId && a.title === b.title;
  const reminders = tasks.filter((task) => task.visitId && !task.previousId && !task.deletedAt);
  for (const task of reminders) {
    const twins = reminders.filter((other) => isSame(task, other));
    assert.equal(twins.length, 1, `A reminder became several tasks: ${task.title}`);
  }
  for (const { id, status, recurrence, deletedAt } of tasks) {
    const successors = tasks.filter(({ previousId }) => previousId === id).length;
    const isOwed = status !== 'open' && recurrence !== 'none' && !deletedAt;
    assert(successors <= 1, `A task has several next instances: ${id}`);
    assert(successors === 1 || !isOwed || ledger.hasRestartedSeries, `A series broke off: ${id}`);
  }
  for (const id of ledger.hasRestartedSeries ? [] : ledger.stopped) {
    if (truth.get(id)!.deletedAt) continue;
    for (let task = truth.get(id); task; task = truth.get(nextInstanceId(task.id))) {
      assert(task.deletedAt || task.recurrence === 'none', `A stopped series goes on: ${id}`);
    }
  }
}

/** What must be true once the network is good and everyone has stopped. */
export async function checkInvariants(world: World) {
  const truth: Truth = new Map();
  for (const [index, phone] of world.phones.entries()) {
    const fresh = await world.install(index);
    await fresh.sync();
    await checkPhone(phone, fresh);
    for (const entity of ENTITIES) {
      for (const copy of await readCopies(fresh.logbook.db, entity)) {
        if (!truth.has(copy.id)) truth.set(copy.id, { ...copy, entity });
      }
    }
    fresh.sqlite.close();
  }
  checkValues(world, truth);
  checkDictations(world, truth);
  checkTasks(world, truth);

  const photos = [...truth.values()].filter(({ entity }) => entity === 'photo');
  const ids = new Set(photos.map(({ id }) => id));
  assert.deepEqual(ids, world.ledger.photos, 'Photos and uploads do not match');
}
