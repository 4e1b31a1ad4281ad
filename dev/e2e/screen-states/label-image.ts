import sharp from "sharp";

const LABEL_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="1280">
  <linearGradient id="glass">
    <stop offset="0.1" stop-color="#120C0D"/><stop offset="0.3" stop-color="#43141F"/>
    <stop offset="0.6" stop-color="#240B11"/><stop offset="0.9" stop-color="#120C0D"/>
  </linearGradient>
  <rect width="720" height="1280" fill="url(#glass)"/>
  <rect x="190" y="320" width="340" height="460" rx="6" fill="#F3EAD8"/>
  <rect x="206" y="336" width="308" height="428" fill="none" stroke="#B99A62" stroke-width="2"/>
  <g font-family="serif" text-anchor="middle" fill="#2B1D1A">
    <text x="360" y="450" font-size="58" font-weight="bold">CASA</text>
    <text x="360" y="515" font-size="58" font-weight="bold">RIBERA</text>
    <text x="360" y="590" font-size="34" fill="#6B1F35">Reserva 2019</text>
    <text x="360" y="650" font-size="26" letter-spacing="6">RIOJA</text>
    <text x="360" y="720" font-size="20">75 cl · 14% vol</text>
  </g>
</svg>`;

/** A JPEG of the label that the fake reader returns for `label=wine`. */
export function drawLabelImage(): Promise<Buffer> {
  return sharp(Buffer.from(LABEL_SVG)).jpeg({ quality: 92 }).toBuffer();
}
