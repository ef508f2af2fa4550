import { buildDriver } from '../../test/fixtures';
import { createProfileUpdate, isApprovalRevokedBy } from './profile';

const DRIVER = buildDriver();

it('keeps the approval when only spacing and digit forms differ', () => {
  const update = createProfileUpdate({ name: ' محمود  عبد الله ', plate: 'س ط ر ٤٨٢١' });

  expect(isApprovalRevokedBy(DRIVER, update)).toBe(false);
});

it('removes the direction marks of a pasted name', () => {
  expect(createProfileUpdate({ name: '\u200Fمنى السيد\u200F' }).name).toBe('منى السيد');
});

it('revokes the approval for a new plate', () => {
  expect(isApprovalRevokedBy(DRIVER, { name: DRIVER.name, plate: '77' })).toBe(true);
});

it('revokes the approval for a new name in the customer role', () => {
  expect(isApprovalRevokedBy({ ...DRIVER, role: 'customer' }, { name: 'علي' })).toBe(true);
});
