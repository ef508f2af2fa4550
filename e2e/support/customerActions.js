import { expect } from '@playwright/test';
import { getButton } from './actions.js';

/** A place on the starter map. */
export const DEFAULT_DESTINATION = 'سوق شيديا';

const HEADING_BY_TRIP_STATUS = {
  searching: 'بندوّر لك على كابتن',
  accepted: 'الكابتن في الطريق',
  started: 'المشوار بدأ',
  completed: 'حمد الله على السلامة',
  expired: 'مفيش كابتن وافق على طلبك',
  cancelled_by_driver: 'الكابتن لغى المشوار',
  cancelled_by_admin: 'الإدارة لغت المشوار',
};

export function expectCustomerHome(page) {
  return expect(getButton(page, 'على فين؟')).toBeVisible();
}

/** Waits for the customer's screen of a trip with `status`. */
export function expectCustomerTripStatus(page, status) {
  return expect(page.getByRole('heading', { name: HEADING_BY_TRIP_STATUS[status] })).toBeVisible();
}

export function getLoadNoteField(page) {
  return page.getByRole('textbox', { name: 'وصف الحمولة (اختياري)' });
}

export function getSearchField(page) {
  return page.getByRole('textbox', { name: /فين؟|منين؟/ });
}

/** On the search screen, types `placeName` and picks the first result with that name. */
export async function selectPlace(page, placeName) {
  await getSearchField(page).fill(placeName);
  await page.getByTestId('place-result').filter({ hasText: placeName }).first().click();
}

/** Goes from Home to the fare sheet. */
export async function chooseDestination(page, placeName = DEFAULT_DESTINATION) {
  await getButton(page, 'على فين؟').click();
  await selectPlace(page, placeName);
}

/** Presses the button that sends the order, waits for Waiting, and returns the created trip. */
export async function submitOrder(page, buttonName = 'اطلب الآن') {
  const [response] = await Promise.all([
    page.waitForResponse((reply) => reply.url().endsWith('/trips') && reply.status() === 201),
    getButton(page, buttonName).click(),
  ]);
  await expectCustomerTripStatus(page, 'searching');
  return response.json();
}

/** Orders from the phone's position to the place named `destination`, and returns the trip. */
export async function orderTripFromHome(page, { destination, loadNote } = {}) {
  await chooseDestination(page, destination);
  if (loadNote) await getLoadNoteField(page).fill(loadNote);
  return submitOrder(page);
}

/** The rows of the notified drivers on Waiting. */
export function getNotifiedDrivers(page) {
  return page.getByTestId('notified-driver');
}

/** Cancels on Waiting, which returns to Home. */
export async function cancelOrder(page) {
  await getButton(page, 'إلغاء الطلب').click();
  await expectCustomerHome(page);
}

export function getFareEstimate(page) {
  return page.getByTestId('fare-estimate');
}

/** The control that shows the `pickup` or `dropoff` address and opens its search. */
export function getStopButton(page, kind) {
  const name = kind === 'pickup' ? 'تغيير مكان البداية' : 'تغيير مكان الوصول';
  return page.getByRole('button', { name });
}

/** Waits until the top screen's map is drawn and its camera is at rest. */
export function waitForMap(page) {
  return expect(page.getByTestId('map').last()).toHaveAttribute('data-ready', 'true');
}

/** Drags from the middle of `locator` by `offset` pixels. */
export async function dragBy(locator, offset) {
  const { mouse } = locator.page();
  // `hover` waits until the element is at rest and no closing screen covers it.
  await locator.hover();
  await waitForMap(locator.page());
  const { x, y, width, height } = await locator.boundingBox();
  const start = { x: x + width / 2, y: y + height / 2 };
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(start.x + offset.x, start.y + offset.y, { steps: 5 });
  await mouse.up();
}
