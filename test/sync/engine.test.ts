import { OFFLINE } from '@/test/support/phone';
import { openFarm } from './farm';

/** Notes each request that the phone makes. */
function listen(phone, network = phone.network) {
  const requests = [];
  phone.network = (request, deliver) => {
    requests.push({ method: request.method, at: Date.now() });
    return network(request, deliver);
  };
  return requests;
}

test('a sync with nothing new is one request, and refreshes nothing', async () => {
  const { owner, sharedTask } = await openFarm();
  await sharedTask();
  const requests = listen(owner);
  const onChange = jest.fn();
  owner.logbook.onChange(onChange);
  await owner.sync();

  expect(requests).toMatchObject([{ method: 'get' }]);
  expect(onChange).not.toHaveBeenCalled();
});

test('a write during a round is sent before a later call to sync ends', async () => {
  const { adviser, farmId } = await openFarm();
  const first = adviser.sync();
  await adviser.act((action) => action.update('farm', farmId, { crop: 'Rice' }));
  await Promise.all([first, adviser.sync(), adviser.sync()]);

  expect(await adviser.pending()).toBe(0);
});

test('once started it backs off up to 30 seconds, and tries at once after a write', async () => {
  const { adviser, farmId } = await openFarm();
  jest.useFakeTimers({ now: 0 });
  const requests = listen(adviser, OFFLINE);
  adviser.engine.start();
  await jest.advanceTimersByTimeAsync(100_000);
  await adviser.act((action) => action.update('farm', farmId, { crop: 'Rice' }));
  await jest.advanceTimersByTimeAsync(1_000);
  await adviser.engine.stop();
  await jest.advanceTimersByTimeAsync(100_000);
  jest.useRealTimers();

  expect(requests.map(({ at }) => at / 1000)).toEqual([0, 2, 6, 14, 30, 60, 90, 100.2]);
});

test('stopping cuts a round short, and nothing more is sent', async () => {
  const { adviser, farmId } = await openFarm();
  await adviser.act((action) => action.update('farm', farmId, { crop: 'Rice' }));
  const requests = listen(adviser, (_, deliver) => {
    void adviser.engine.stop();
    return deliver();
  });
  await adviser.sync();

  expect(requests).toHaveLength(1);
  expect(adviser.engine.getStatus()).toMatchObject({ syncing: false, connection: 'online' });
});

test("another account's token brings none of its records", async () => {
  const { server, owner } = await openFarm();
  const before = owner.contents();
  owner.token = (await server.signUp('owner')).token;
  await owner.sync();

  expect(owner.contents()).toEqual(before);
  expect(owner.engine.getStatus().connection).toBe('signInNeeded');
});

test('a change to the account reaches the app', async () => {
  const { server, members, adviser } = await openFarm();
  const { body } = await server.call('POST', '/me/invite-code', members.adviser);
  await adviser.sync();

  expect(adviser.account.inviteCode).toBe(body.inviteCode);
});
