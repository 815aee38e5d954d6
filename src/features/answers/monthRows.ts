import type { Day } from '@/core/days';
import { groupBy, type NonEmpty } from '@/core/lists';
import type { Contact } from '@/features/contact/reads';
import type { ListedTask } from '@/features/tasks/reads';

export type MonthTask = ListedTask & {
  placeName: string | null;
  /** Open, or answered so lately that it has not moved. */
  isCurrent: boolean;
};

export type MonthTaskRow = { kind: 'task'; task: MonthTask; farm: Contact; namesFarm: boolean };

export type MonthRow = { id: string } & (
  | { kind: 'adviser'; farms: NonEmpty<Contact>; isOnlyOne: boolean }
  | { kind: 'stillToDo' }
  | { kind: 'farm'; name: string }
  | MonthTaskRow
  | { kind: 'nothing' }
);

/**
 * Each adviser's card, then what is overdue on their farms, then the rest by farm. So the card
 * above a task is always its own adviser's. The adviser, and the farm, with the most pressing
 * work comes first. `tasks` are in order of due date.
 */
export function monthRows(
  farms: readonly Contact[],
  tasks: readonly MonthTask[],
  today: Day,
): MonthRow[] {
  const isOverdue = (task: MonthTask): boolean => task.isCurrent && task.dueDate < today;
  const ahead = tasks.filter((task) => task.isCurrent && !isOverdue(task));
  const advisers = groupBy(farms, ({ personId }) => personId);

  const rowsOf = (farm: Contact, overdue: boolean): MonthRow[] =>
    tasks
      .filter((task) => task.farmId === farm.farmId && isOverdue(task) === overdue)
      .sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent))
      .map((task) => ({
        id: task.id,
        kind: 'task',
        task,
        farm,
        namesFarm: overdue && farms.length > 1,
      }));

  const firstTaskAt = ({ farmId }: Contact): number =>
    ahead.concat(tasks).findIndex((task) => task.farmId === farmId);

  const blocks = advisers.map((own) => {
    const id = own[0].farmId;
    const overdue = under(
      { id: `late/${id}`, kind: 'stillToDo' },
      own.flatMap((farm) => rowsOf(farm, true)),
    );
    const bySoonest = [...own].sort((a, b) => firstTaskAt(a) - firstTaskAt(b));
    const rest = bySoonest.flatMap((farm) =>
      under({ id: farm.farmId, kind: 'farm', name: farm.farmName }, rowsOf(farm, false)),
    );
    const card: MonthRow = {
      id: `adviser/${id}`,
      kind: 'adviser',
      farms: own,
      isOnlyOne: advisers.length === 1,
    };
    return {
      urgency: overdue.length ? 2 : Math.sign(rest.length),
      rows: [card, ...overdue, ...rest],
    };
  });

  const rows = blocks.sort((a, b) => b.urgency - a.urgency).flatMap((block) => block.rows);
  return tasks.length ? rows : [...rows, { id: 'nothing', kind: 'nothing' }];
}

const under = (heading: MonthRow, rows: MonthRow[]): MonthRow[] =>
  rows.length ? [heading, ...rows] : [];
