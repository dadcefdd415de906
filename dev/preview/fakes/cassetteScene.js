import range from "lodash/range";

// The bars are decorative and encode no value.
const BARS_SVG = range(26)
  .map(
    (index) =>
      `<path d="M${196 + index * 8} 365v62" stroke-width="${2 + ((index * index) % 7) / 2}"/>`,
  )
  .join("");

// An air sampling cassette with a barcode label, on a dark surface.
const SCENE_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" viewBox="0 0 600 800">
  <radialGradient id="surface" r=".8">
    <stop stop-color="#6B6258"/><stop offset="1" stop-color="#27231F"/>
  </radialGradient>
  <linearGradient id="plastic" x2="1" y2="1">
    <stop stop-color="#E8EEF2"/><stop offset="1" stop-color="#9FADB8"/>
  </linearGradient>
  <filter id="shadow"><feDropShadow dx="4" dy="10" stdDeviation="8" flood-opacity=".5"/></filter>
  <rect width="600" height="800" fill="url(#surface)"/>
  <circle cx="300" cy="400" r="158" fill="url(#plastic)" filter="url(#shadow)"/>
  <circle cx="300" cy="400" r="146" fill="none" stroke="#8796A2" stroke-width="2"/>
  <rect x="178" y="332" width="244" height="136" rx="8" fill="#FBFAF6"/>
  <g stroke="#1C1C1C" transform="translate(4)">${BARS_SVG}</g>
  <g font-family="sans-serif" font-size="17" text-anchor="middle" fill="#1C1C1C">
    <text x="300" y="356" font-weight="bold">SPORE TRAP</text>
    <text x="300" y="452" letter-spacing="3">38214076</text>
  </g>
</svg>`;

export const CASSETTE_SCENE_URI = `data:image/svg+xml;base64,${btoa(SCENE_SVG.trim())}`;
