import { buildSettings } from '../../../test/adminFixtures';
import constraints from '../../api/constraints.json';
import {
  convertToFormValues,
  getNumberError,
  getPhoneError,
  getSettingsChanges,
} from './adminSettingsService';

it('has a form value for every setting that the API takes', () => {
  expect(Object.keys(convertToFormValues(buildSettings())).sort()).toEqual(
    Object.keys(constraints.SettingsUpdate).sort(),
  );
});

describe('getNumberError', () => {
  it.each([
    ['baseFareEgp', '0'],
    ['baseFareEgp', '500'],
    ['perKmEgp', '٠٫٢٥'],
    ['orderTimeoutSec', '٩٠٠'],
  ])('accepts %s = %j', (fieldName, text) => {
    expect(getNumberError(fieldName, text)).toBeUndefined();
  });

  it.each(['', 'abc', '-1', '0.24', '200.01'])('names the bounds for perKmEgp = %j', (text) => {
    expect(getNumberError('perKmEgp', text)).toBe('اكتب رقمًا من 0.25 إلى 200');
  });

  it.each(['5.125', '1,000'])('refuses the three decimals of %j', (text) => {
    expect(getNumberError('baseFareEgp', text)).toBe('خانتان عشريتان على الأكثر');
  });

  it('refuses a fraction in an integer field', () => {
    expect(getNumberError('maxDrivers', '2.5')).toBe('اكتب رقمًا بلا كسور');
  });

  it('refuses a policy version below the given minimum', () => {
    expect(getNumberError('policyVersion', '2', 3)).toBe('اكتب رقمًا من 3 إلى 10000');
  });
});

describe('getPhoneError', () => {
  it.each(['', '01012345678', '+20 101 234 5678', '٠١٠١٢٣٤٥٦٧٨'])('accepts %j', (text) => {
    expect(getPhoneError(text)).toBeUndefined();
  });

  it.each(['0123', '01312345678', 'الدعم'])('refuses %j', (text) => {
    expect(getPhoneError(text)).toMatch('11 رقمًا');
  });
});

describe('getSettingsChanges', () => {
  function getChangesAfterEdit(editedValues) {
    const settings = buildSettings();
    return getSettingsChanges({ ...convertToFormValues(settings), ...editedValues }, settings);
  }

  it('returns only the changed fields, as the API takes them', () => {
    const changes = getChangesAfterEdit({
      perKmEgp: '٦٫٥',
      contractingNumber: '+20 111 222 3333',
      otpEnabled: false,
    });

    expect(changes).toEqual({ perKmEgp: 6.5, contractingNumber: '01112223333', otpEnabled: false });
  });

  it('ignores a value that is only written differently', () => {
    expect(getChangesAfterEdit({ baseFareEgp: '١٠٫٠', supportNumber: '+201000000100' })).toEqual(
      {},
    );
  });

  it('returns null for a cleared phone', () => {
    expect(getChangesAfterEdit({ supportNumber: ' ' })).toEqual({ supportNumber: null });
  });
});
