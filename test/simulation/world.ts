import type { Action } from '@/db/action';
import type { Member } from '@/test/support/client';
import { openPhone, type Phone } from '@/test/support/phone';
import { seeded } from '@/test/support/random';
import { Ledger } from './ledger';
import type { Stage } from './stage';

/** One seed's people, phones and record of what they did. */
export class World {
  readonly random;
  readonly ledger = new Ledger();
  readonly phones: Phone[] = [];
  /** How far each phone's own clock is from the truth. */
  readonly skews: number[] = [];
  /** Requests that the network holds back, to deliver late. */
  readonly strays: (() => Promise<unknown>)[] = [];
  /** What went wrong where it could not be thrown. */
  readonly alarms: unknown[] = [];
  readonly hasRestore: boolean;
  private words = 0;

  constructor(
    readonly stage: Stage,
    seed: number,
    readonly log: (line: string) => void,
  ) {
    this.random = seeded(seed);
    this.hasRestore = this.random.chance(0.25);
  }

  /** The first adviser has two phones. */
  get members(): Member[] {
    return [this.stage.advisers[0], ...this.stage.advisers, ...this.stage.owners];
  }

  /** A word that nobody has used before, so that each value can be traced to its write. */
  word = () => `w${++this.words}x`;

  install(index: number) {
    const clock = () => this.stage.now() + (this.skews[index] ?? 0);
    const options = { clock, newId: this.random.uuid };
    return openPhone(this.random.pick(this.stage.servers), this.members[index], options);
  }

  /** Runs one of the app's actions, and notes what it meant to write. */
  act(phone: Phone, work: (action: Action) => Promise<unknown>) {
    const author = this.phones.indexOf(phone);
    return phone.act((action) => work(this.ledger.watch(action, author, this.stage.now())));
  }

  async join(owner: Member, adviser: Member) {
    await this.stage.client.join(owner, adviser, this.word());
  }
}
