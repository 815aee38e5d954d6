import { randomUUID } from 'node:crypto';
import { SCHEMAS } from './records/entities';
import { nextInstance } from './recurrence';

const taskOf = (fields: object) =>
  SCHEMAS.task.parse({
    id: randomUUID(),
    farmId: randomUUID(),
    updatedAt: '2027-01-01T00:00:00Z',
    title: 'Spray',
    ...fields,
  });

function series(fields: object, length: number) {
  const tasks = [taskOf(fields)];
  while (tasks.length < length) tasks.push(taskOf(nextInstance(tasks.at(-1)!)!));
  return tasks;
}

test.each([
  ['weekly', ['2027-12-24', '2027-12-31', '2028-01-07']],
  ['biweekly', ['2028-02-15', '2028-02-29', '2028-03-14']],
  ['monthly', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
  ['monthly', ['2028-01-30', '2028-02-29', '2028-03-30']],
  ['monthly', ['2027-02-28', '2027-03-28']],
])('a %s series runs %j', (recurrence, days) => {
  const tasks = series({ recurrence, dueDate: days[0] }, days.length);
  expect(tasks.map((task) => task.dueDate)).toEqual(days);
});

test('an instance belongs to its series and starts unanswered', () => {
  const answered = { status: 'could_not', reason: 'Rain', placeId: randomUUID() };
  const [first, second, third] = series(
    { recurrence: 'weekly', dueDate: '2027-01-04', ...answered },
    3,
  );
  expect(third).toMatchObject({
    seriesId: first!.id,
    previousId: second!.id,
    farmId: first!.farmId,
    placeId: answered.placeId,
    status: 'open',
    reason: null,
  });
});

test('two phones arrive at one id, even if they hold different dates', () => {
  const task = taskOf({ recurrence: 'weekly', dueDate: '2027-01-04' });
  expect(nextInstance({ ...task, dueDate: '2027-01-05' })!.id).toBe(nextInstance(task)!.id);
});

test('a task that does not repeat has no next instance', () => {
  expect(nextInstance(taskOf({ dueDate: '2027-01-04' }))).toBeNull();
});
