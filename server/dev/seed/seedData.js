import { readFileSync } from 'node:fs';

export const TEST_LOGINS = JSON.parse(
  readFileSync(new URL('../../../dev/testLogins.json', import.meta.url), 'utf8'),
);

export const SIMULATED_DRIVERS = [
  { phone: '01000000011', name: 'سيد الشاذلي', plate: 'س ج و 3162' },
  { phone: '01000000012', name: 'حمادة النجار', plate: 'س ف م 8470' },
  { phone: '01000000013', name: 'عماد جابر', plate: 'س ر ص 5293' },
];

export const SETTINGS = {
  otpEnabled: false,
  supportNumber: '01000000100',
  contractingNumber: '01000000200',
};

export const REJECT_REASON = 'صورة البطاقة غير واضحة';

export const LOAD_NOTES = ['ثلاجة وغسالة', null, '10 كراتين بقالة', 'كنبة وترابيزة', null];

export const PROMOTIONS = [
  {
    audience: 'customer',
    title: 'مساعدة في التحميل ببلاش',
    body: 'اكتب حمولتك في الطلب، والكابتن هيساعدك في التحميل والتنزيل من غير أي زيادة.',
  },
  {
    audience: 'customer',
    title: 'أسعار خاصة للمحلات',
    body: 'عندك نقلات كل يوم؟ كلّم التعاقدات واعرف سعر الاشتراك الشهري.',
  },
  {
    audience: 'driver',
    title: 'مكافأة 200 جنيه',
    body: 'كمّل 30 مشوار في أسبوع واستلم مكافأتك كاش من المكتب.',
  },
  {
    audience: 'driver',
    title: 'تغيير زيت هدية',
    body: 'حافظ على نسبة التزام فوق 90% لآخر الشهر، وتغيير الزيت علينا.',
  },
];
