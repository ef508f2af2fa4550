import sharp from 'sharp';

// The word SAMPLE as strokes, since a machine without fonts would not render SVG text.
const SAMPLE_STAMP = `
  <g fill="none" stroke="#DC2626" stroke-width="8" stroke-linecap="round" stroke-linejoin="round">
    <rect x="-28" y="-24" width="376" height="108" rx="16" fill="#FFF" fill-opacity=".85"/>
    <path d="M36 0H0v30h36v30H0 M54 60L74 0l20 60M61 42h26 M112 60V0l22 34 22-34v60
      M176 60V0h36v32h-36 M232 0v60h34 M320 0h-35v60h35M285 30h28"/>
  </g>`;

const PORTRAIT = `
  <rect width="600" height="800" fill="#E5EEFB"/>
  <circle cx="300" cy="310" r="150" fill="#94A3B8"/>
  <path d="M40 800a260 300 0 0 1 520 0z" fill="#94A3B8"/>`;

const SVG_BY_DOCUMENT_KIND = {
  selfie: `
    <svg width="600" height="800">
      ${PORTRAIT}
      <g transform="translate(138 660) rotate(-12)">${SAMPLE_STAMP}</g>
    </svg>`,
  idImage: `
    <svg width="856" height="540">
      <rect width="856" height="540" fill="#FEF6E3"/>
      <rect width="856" height="84" fill="#FDE68A"/>
      <g transform="translate(48 136) scale(.38)">${PORTRAIT}</g>
      <path d="M796 160H520M796 220H380M796 280H450M796 480H340M262 480H62"
        stroke="#CBD5E1" stroke-width="26" stroke-linecap="round"/>
      <g transform="translate(390 350) rotate(-12)">${SAMPLE_STAMP}</g>
    </svg>`,
};

/** Returns a body for `POST /drivers/me/documents` with drawn images that depict nobody. */
export async function createDocumentForm() {
  const form = new FormData();
  for (const [kind, svg] of Object.entries(SVG_BY_DOCUMENT_KIND)) {
    const jpeg = await sharp(Buffer.from(svg)).jpeg().toBuffer();
    form.append(kind, new Blob([jpeg], { type: 'image/jpeg' }), `${kind}.jpg`);
  }
  return form;
}
