import sharp from 'sharp';
import { createCustomer, createDriver } from '../../server/test/support/userFixtures.js';
import { uploadDocuments } from '../../server/test/verification/documentFixtures.js';
import { runSql } from './database.js';

const PORTRAIT = `
  <rect width="600" height="800" fill="#C7DAF4"/>
  <path d="M60 800a240 270 0 0 1 480 0z" fill="#235495"/>
  <ellipse cx="300" cy="340" rx="140" ry="170" fill="#D9A577"/>
  <path d="M155 330a145 180 0 0 1 290 0q-145-150-290 0z" fill="#2B2118"/>`;
const ID_CARD = `
  <rect width="1200" height="760" fill="#F3E9D2"/>
  <g transform="translate(70 80) scale(.5)">${PORTRAIT}</g>
  <path d="M1120 120H560M1120 270H700M1120 360H480M1120 450H620M1120 650H440M350 650H90"
    stroke="#7C6F57" stroke-width="36" stroke-linecap="round"/>`;

function renderJpeg(shapes, width, height) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Creates a driver who has uploaded both documents and waits for review. */
export async function createPendingDriver(server, fields) {
  const driver = await createDriver(server, { ...fields, verification: 'none' });
  await uploadDocuments(driver, {
    selfie: await renderJpeg(PORTRAIT, 600, 800),
    idImage: await renderJpeg(ID_CARD, 1200, 760),
  });
  return driver;
}

/** Creates a customer who requested deletion `ageDays` ago. */
export async function createDeletionRequest(server, { name, ageDays = 0 } = {}) {
  const customer = await createCustomer(server, { name });
  await customer.api.post('/me/deletion-request').expect(204);
  await runSql(
    server,
    'UPDATE users SET deletion_requested_at = now() - make_interval(days => $2) WHERE id = $1',
    [customer.id, ageDays],
  );
  return customer;
}

/** Returns the `YYYY-MM-DD` in Cairo that is `dayCount` days from now. */
export function getCairoDate(dayCount) {
  const date = new Date();
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toLocaleDateString('en-CA', { timeZone: 'Africa/Cairo' });
}

export function createPromotion(admin, fields) {
  return admin.api
    .post('/admin/promotions')
    .send({
      audience: 'customer',
      title: 'خصم على أول مشوار',
      body: 'اطلب أول مشوار الأسبوع ده وكلّم الدعم عشان تاخد 10 جنيه.',
      validFrom: getCairoDate(-2),
      validTo: getCairoDate(9),
      ...fields,
    })
    .expect(201);
}
