import { expect } from '@playwright/test';
import { getVisibleText } from './actions.js';
import { captureScreen } from './captureScreen.js';

export const LONGEST_ADDRESS =
  'شارع الشهيد مصطفى كامل عبد الرحمن المتفرع من طريق الحرية، بجوار مدرسة السيدة خديجة الثانوية للبنات، سيدي جابر الشيخ';
export const LONGEST_NOTE = 'ثلاجة 16 قدم وغسالة و6 كراتين فيها حاجات قابلة للكسر، الدور الرابع. '
  .repeat(3)
  .slice(0, 200);

/** Captures the screen as `name` once it shows `text`. */
export async function captureWithText(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}
