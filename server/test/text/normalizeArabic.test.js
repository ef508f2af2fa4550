import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { normalizeArabic } from '../../src/text/normalizeArabic.js';

describe('normalizeArabic', () => {
  it.each([
    ['folds every alef', 'أحمد إبراهيم آمنة ٱلله', 'احمد ابراهيم امنه الله'],
    ['folds hamza on waw and yaa', 'فؤاد القائد', 'فواد القايد'],
    ['folds taa marbuta', 'محطة', 'محطه'],
    ['folds final yaa', 'سيدى', 'سيدي'],
    ['folds Persian letters', 'ڤیکتوریا', 'فيكتوريا'],
    ['removes diacritics', 'المَنْشِيَّة', 'المنشيه'],
    ['removes tatweel', 'سمـــوحة', 'سموحه'],
    ['removes direction marks', '\u200f\u202bمصر\u202c', 'مصر'],
    ['expands presentation forms', '\ufee3\ufebc\ufeae', 'مصر'],
    ['converts Arabic-Indic digits', '٠١٢٣٤٥٦٧٨٩', '0123456789'],
    ['converts Persian digits', '۰۱۲۳۴۵۶۷۸۹', '0123456789'],
    ['folds Latin case and accents', 'Café STANLEY', 'cafe stanley'],
    ['collapses white space', ' كفر\u00a0\t عبده\n', 'كفر عبده'],
    ['keeps punctuation', '50%_ش.', '50%_ش.'],
  ])('%s', (_behavior, text, expected) => {
    expect(normalizeArabic(text)).toBe(expected);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const normalizedText = normalizeArabic(text);
        expect(normalizeArabic(normalizedText)).toBe(normalizedText);
      }),
      { seed: 1 },
    );
  });
});
