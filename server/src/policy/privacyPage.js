import { readFileSync } from 'node:fs';
import { convertToLocalPhone } from '../users/phoneNumbers.js';
import { DELETION_SECTION, PRIVACY_POLICY } from './privacyPolicy.js';

const STYLESHEET = readFileSync(new URL('privacyPage.css', import.meta.url), 'utf8');
const LOGO_SVG = readFileSync(new URL('logo.svg', import.meta.url), 'utf8');
const DELETION_MESSAGE = 'أرغب في حذف حسابي وبياناتي من تطبيق تروسي.';

function renderSectionContent({ heading, paragraphs }) {
  return [`<h2>${heading}</h2>`, ...paragraphs.map((text) => `<p>${text}</p>`)].join('\n');
}

function renderSupportContact(supportNumber) {
  const url = `https://wa.me/${supportNumber.slice(1)}?text=${encodeURIComponent(DELETION_MESSAGE)}`;
  return `
    <p>رقم الدعم الفني: <b dir="ltr">${convertToLocalPhone(supportNumber)}</b></p>
    <p><a class="button" href="${url}">طلب الحذف عبر واتساب</a></p>`;
}

function renderSection(section, supportNumber) {
  const content = renderSectionContent(section);
  if (section !== DELETION_SECTION) return `<section>${content}</section>`;
  const contact = supportNumber ? renderSupportContact(supportNumber) : '';
  return `<section id="deletion">${content}${contact}</section>`;
}

/** Nothing is escaped: the inputs are our own text, an integer and a validated E.164 number. */
export function renderPrivacyPage({ policyVersion, supportNumber }) {
  const { title, sections } = PRIVACY_POLICY;
  return `<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} | تروسي</title>
    <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}">
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header>
      <div class="logo" aria-hidden="true">${LOGO_SVG}</div>
      <h1>${title}</h1>
      <p>تطبيق تروسي، الإصدار ${policyVersion} من السياسة</p>
      <a class="button" href="#deletion">كيف أحذف بياناتي؟</a>
    </header>
    <main>${sections.map((section) => renderSection(section, supportNumber)).join('\n')}</main>
  </body>
</html>`;
}
