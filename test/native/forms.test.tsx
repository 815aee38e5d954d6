import { act, screen } from '@testing-library/react-native';
import { syncNow } from '@/auth/session';
import { launchApp, world } from './support/app';

test('a second tap on Save, before the form has closed, adds nothing', async () => {
  const { adviser, farm } = await world.pair();
  await launchApp(`/plan-visit?farmId=${farm.id}`, adviser);
  const { onPress } = screen.UNSAFE_getAllByProps({ label: 'Save' })[0].props;
  await act(() => onPress().then(onPress).then(syncNow));
  expect(await (await adviser.db()).selectFrom('visit').select('id').execute()).toHaveLength(1);
});
