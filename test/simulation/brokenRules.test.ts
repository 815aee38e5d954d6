// The simulation is worth something only if it can fail. Each case swaps one rule for a mistake.

const MAX_SEEDS = 200;
jest.setTimeout(300_000);

const BREAKS = [
  {
    rule: 'the last write wins, not the last to arrive',
    module: '@/core/sync/merge',
    mistake: ({ overwrite }) => ({ merge: overwrite }),
    alarm: /The wrong write won/,
  },
  {
    rule: 'a next instance has the same id on every phone',
    module: '@/core/recurrence',
    mistake: ({ nextInstance }) => ({
      nextInstance: (task) => nextInstance(task) && { ...nextInstance(task), id: undefined },
    }),
    alarm: /A proper change was refused/,
  },
  {
    rule: 'an owner never receives a dictation',
    module: '@/core/sync/permissions',
    mistake: () => ({
      shownTo: (_actor, _entity, record) => ({ ...record, voiceAssistant: false }),
    }),
    alarm: /An owner got a draft/,
  },
  {
    rule: 'a stop reaches the instances that arrived before it',
    module: '@/server/sync/series',
    mistake: () => ({ stopSuccessors: async () => {} }),
    alarm: /A stopped series goes on/,
  },
  {
    rule: 'phones send back what a restored server lacks',
    module: '@/sync/restore',
    mistake: () => ({ resend: async () => {}, wakeOwedCopies: async () => false }),
    alarm: /differs from a fresh install|A proper change was refused/,
  },
];

// Servers in other processes would not have the mistake.
const inOneProcess = process.env.TEST_DATABASE_URL ? test.skip : test;

inOneProcess.each(BREAKS)('it notices the loss of: $rule', async ({ module, mistake, alarm }) => {
  jest.resetModules();
  jest.doMock(module, () => {
    const real = jest.requireActual(module);
    return { ...real, ...mistake(real) };
  });
  const { simulate } = jest.requireActual('./simulate');
  const stage = await jest.requireActual('./stage').openStage();
  try {
    const run = async () => {
      for (let seed = 1; seed <= MAX_SEEDS; seed++) await simulate(stage, seed);
    };
    await expect(run()).rejects.toThrow(alarm);
  } finally {
    jest.dontMock(module);
    await stage.stop();
  }
});
