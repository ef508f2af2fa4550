import { getButton } from '../support/actions.js';
import { getRow, openAdminScreen } from '../support/adminActions.js';
import { createPendingDriver } from '../support/adminData.js';
import { expect, test } from '../support/fixtures.js';

const CENTER = { x: 195, y: 450 };

test.use({ hasTouch: true });

let page;

function getImageBox() {
  return page.getByRole('img', { name: 'صورة البطاقة' }).boundingBox();
}

async function getImageScale() {
  return (await getImageBox()).width / page.viewportSize().width;
}

/** Moves two fingers apart around CENTER, until each is `endOffset` pixels from it. */
async function pinchOutward(startOffset, endOffset) {
  const devToolsSession = await page.context().newCDPSession(page);
  const dispatchTouches = (type, offsets) =>
    devToolsSession.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset) => ({ x: CENTER.x + offset, y: CENTER.y })),
    });

  await dispatchTouches('touchStart', [-startOffset, startOffset]);
  for (let offset = startOffset; offset <= endOffset; offset += 10) {
    await dispatchTouches('touchMove', [-offset, offset]);
  }
  await dispatchTouches('touchEnd', []);
}

test.beforeEach(async ({ server, openApp }) => {
  const driver = await createPendingDriver(server);
  page = await openAdminScreen({ server, openApp }, 'طلبات التوثيق');
  await getRow(page, driver.name).click();
  await getButton(page, 'فتح صورة البطاقة').click();
  await expect.poll(getImageScale).toBe(1);
});

test('a pinch zooms the document', async () => {
  await pinchOutward(30, 150);

  await expect.poll(getImageScale).toBeGreaterThan(2);
});

test('a double tap zooms the document', async () => {
  await page.mouse.dblclick(CENTER.x, CENTER.y);

  await expect.poll(getImageScale).toBeGreaterThan(2);
});

test('a drag pans the document after the zoom button enlarges it', async () => {
  await getButton(page, 'تكبير').click();
  await expect.poll(getImageScale).toBeCloseTo(1.6, 3);
  const { x: initialX } = await getImageBox();

  await page.mouse.move(CENTER.x, CENTER.y);
  await page.mouse.down();
  await page.mouse.move(CENTER.x + 100, CENTER.y, { steps: 10 });

  await expect.poll(async () => (await getImageBox()).x).toBeGreaterThan(initialX + 50);
});
