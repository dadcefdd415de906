// A water-stained wall with a pipe and a baseboard, drawn with SVG noise filters.
const SCENE_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" viewBox="0 0 600 800">
  <linearGradient id="wall" x2="1" y2="1">
    <stop stop-color="#DAD5C6"/><stop offset="1" stop-color="#A9A493"/>
  </linearGradient>
  <linearGradient id="pipe">
    <stop stop-color="#5E3A20"/><stop offset=".4" stop-color="#D79A66"/><stop offset="1" stop-color="#4A2C17"/>
  </linearGradient>
  <radialGradient id="growth">
    <stop stop-color="#1E261B"/><stop offset=".6" stop-color="#36422E" stop-opacity=".8"/>
    <stop offset="1" stop-color="#55603F" stop-opacity="0"/>
  </radialGradient>
  <filter id="stain" x="-30%" y="-30%" width="160%" height="160%">
    <feTurbulence type="fractalNoise" baseFrequency=".012" numOctaves="4" seed="7"/>
    <feDisplacementMap in="SourceGraphic" scale="130" xChannelSelector="R" yChannelSelector="G"/>
    <feGaussianBlur stdDeviation="2"/>
  </filter>
  <filter id="spots">
    <feTurbulence type="fractalNoise" baseFrequency=".07" numOctaves="4" seed="3"/>
    <feComponentTransfer><feFuncA type="linear" slope="6" intercept="-2.5"/></feComponentTransfer>
    <feComposite in="SourceGraphic" operator="in"/>
  </filter>
  <rect width="600" height="800" fill="url(#wall)"/>
  <g filter="url(#stain)" fill="#9A7F4B" fill-opacity=".22" stroke="#7A5F31" stroke-opacity=".35" stroke-width="5">
    <ellipse cx="300" cy="540" rx="230" ry="290"/><ellipse cx="290" cy="590" rx="150" ry="200"/>
  </g>
  <ellipse cx="310" cy="500" rx="210" ry="230" fill="url(#growth)" filter="url(#spots)"/>
  <rect y="650" width="600" height="56" fill="#E4E0D6"/>
  <rect y="660" width="600" height="3" fill="#B8B3A6"/>
  <rect y="706" width="600" height="94" fill="#77705F"/>
  <path d="M0 748h600M130 706l-50 94M300 706v94M470 706l50 94" stroke="#5A5446" stroke-width="2"/>
  <rect x="112" width="30" height="706" opacity=".14"/>
  <rect x="96" width="30" height="718" fill="url(#pipe)"/>
  <rect x="90" y="230" width="42" height="40" rx="4" fill="url(#pipe)"/>
</svg>`;

export const CAMERA_SCENE_URI = `data:image/svg+xml;base64,${btoa(SCENE_SVG.trim())}`;
