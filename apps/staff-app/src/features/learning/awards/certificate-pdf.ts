import { brandColors } from '@chalkline/ui';
import escapeHtml from 'escape-html';

import type { PdfDocument } from '../../../adapters';
import type { CertificateText } from './certificate-text';
import { MEDAL_ARTWORK } from './medal-artwork';

const A4_LANDSCAPE = { width: 842, height: 595 };

const { accent, onAccent, ribbon, heroGradient } = brandColors;
const { center, discRadius, ribbonPath, rosettePath } = MEDAL_ARTWORK;

// Lengths are relative to the page's width, because iOS and Android print at different densities.
const STYLE_SHEET = `
  @page { size: A4 landscape; margin: 0; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
  body { padding: 3vw 3vw 0; color: ${onAccent}; font: 2vw Georgia, 'Noto Serif', serif; }
  main {
    display: flex; flex-direction: column; align-items: center; justify-content: space-evenly;
    height: 64vw; padding: 2vw 6vw; text-align: center; overflow-wrap: anywhere;
    border: 0.9vw solid ${heroGradient[1]}; border-radius: 3vw;
    outline: 0.25vw solid ${accent}; outline-offset: -2vw;
  }
  img { height: 8vw; }
  svg { height: 10vw; }
  h1 { color: ${heroGradient[1]}; font-size: 2.2vw; letter-spacing: 0.4vw; text-transform: uppercase; }
  h2 { font-size: 4.4vw; }
  h3 { font-size: 2.8vw; }
  footer { font-size: 1.5vw; }
`;

const SEAL = `<svg viewBox="0 0 100 100">
  <path d="${ribbonPath}" fill="${ribbon}"/><path d="${rosettePath}" fill="${accent}"/>
  <circle cx="${center.x}" cy="${center.y}" r="${discRadius}" fill="${onAccent}"/>
  <path d="M38 43l8 8 16-17" fill="none" stroke="${accent}" stroke-width="5" stroke-linecap="round"/>
</svg>`;

export function buildCertificatePdf(text: CertificateText): PdfDocument {
  const html = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>${escapeHtml(text.heading)}</title>
  <style>${STYLE_SHEET}</style>
</head>
<body><main>
  <header>
    ${text.logoUrl ? `<img alt="" src="${escapeHtml(text.logoUrl)}">` : ''}
    <p dir="auto">${escapeHtml(text.schoolName)}</p>
  </header>
  <h1>${escapeHtml(text.heading)}</h1>
  <h2 dir="auto">${escapeHtml(text.recipientName)}</h2>
  <p>${escapeHtml(text.reason)}</p>
  <h3 dir="auto">${escapeHtml(text.title)}</h3>
  ${SEAL}
  <footer>${escapeHtml(text.issueDate)} · No. ${escapeHtml(text.serial)}</footer>
</main></body>
</html>`;
  return { fileName: `Certificate-${text.serial}.pdf`, html, ...A4_LANDSCAPE };
}
