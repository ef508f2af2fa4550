import { normalizeArabic } from '../../text/normalizeArabic.js';

/** Synonym groups of the words that give the type of a place and not its identity. */
const TYPE_WORD_GROUPS = [
  'شارع ش طريق street st road rd avenue',
  'حارة زقاق عطفة ممر درب alley',
  'ميدان square sq',
  'كوبري كبري جسر bridge',
  'مسجد جامع زاوية mosque',
  'كنيسة كاتدرائية church',
  'مستشفى مستشفيات مشفى hospital',
  'صيدلية صيدليات أجزخانة pharmacy',
  'محطة موقف station',
  'مدرسة مدارس school',
  'فندق أوتيل لوكاندة hotel',
  'مطعم مطاعم restaurant',
  'كافيه قهوة مقهى كافيتريا cafe',
  'حديقة حدائق جنينة park garden',
  'مقابر مدافن جبانة cemetery',
  'بنزينة بنزين وقود',
  'عزبة قرية نجع',
  'منطقة حي',
];

const NAME_WORD_GROUPS = [
  'بك بيه بيك',
  'بن ابن',
  'أبو أبي',
  'دكتور د dr doctor',
  'ستاد استاد',
  'قطار قطر',
  'ترام ترماي',
  'بريد بوسطة',
  'مياه مية',
  'حيوان حيوانات',
  '1 واحد أول أولى',
  '2 اتنين ثاني ثانية تاني تانية',
  '3 تلاتة ثلاثة ثالث ثالثة تالت تالتة',
  // Not رابعة, which is also a given name.
  '4 أربعة رابع',
  '5 خمسة خامس خامسة',
  '6 ستة سادس سادسة',
  '7 سبعة سابع سابعة',
  '8 تمانية ثمانية ثامن ثامنة تامن تامنة',
  '9 تسعة تاسع تاسعة',
  '10 عشرة عاشر عاشرة',
];

const FILLER_WORDS = 'و في عند جنب بجوار أمام قدام من the of in and';

/** The word that people put before a name of each category, as in "صيدلية الشفاء". */
export const CATEGORY_WORDS = {
  area: 'منطقة',
  street: 'شارع',
  station: 'محطة',
  mosque: 'مسجد',
  church: 'كنيسة',
  hospital: 'مستشفى',
  pharmacy: 'صيدلية',
  hotel: 'فندق',
  restaurant: 'مطعم',
  park: 'حديقة',
  fuel: 'بنزينة',
};

function parseWords(group) {
  return normalizeArabic(group).split(' ');
}

const typeStems = new Set(TYPE_WORD_GROUPS.flatMap(parseWords));
const fillerStems = new Set(parseWords(FILLER_WORDS));
const synonymsByStem = new Map(
  [...TYPE_WORD_GROUPS, ...NAME_WORD_GROUPS]
    .map(parseWords)
    .flatMap((stems) => stems.map((stem) => [stem, stems])),
);

/**
 * Only `specific` words identify a place. People add or omit the other kinds at will.
 *
 * @returns {'type' | 'filler' | 'specific'}
 */
export function getWordKind(stem) {
  if (typeStems.has(stem)) return 'type';
  return fillerStems.has(stem) ? 'filler' : 'specific';
}

/** Returns the longest type word that `text` starts with, or `undefined`. */
export function findLeadingTypeWord(text) {
  return [...typeStems]
    .filter((stem) => text.startsWith(stem))
    .sort((a, b) => b.length - a.length)[0];
}

/** Returns the synonym group that includes `stem`, with its canonical word first. */
export function getSynonyms(stem) {
  return synonymsByStem.get(stem) ?? [stem];
}
