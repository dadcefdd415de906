<!doctype html>
<!-- The page in which renderPhotos.js draws a scene: shared texture filters and a lens vignette. -->
<style>
  body {
    margin: 0;
  }
  svg,
  #vignette {
    position: fixed;
    inset: 0;
    width: 100%;
    height: 100%;
  }
  filter {
    color-interpolation-filters: srgb;
  }
  #vignette {
    background: radial-gradient(ellipse at 42% 38%, #fff4e018 0, #0000 45%, #0007 115%);
  }
</style>
<svg>
  <filter id="grain" x="0" y="0" width="1" height="1">
    <feTurbulence type="fractalNoise" baseFrequency=".35" numOctaves="3" />
    <feDiffuseLighting surfaceScale=".55">
      <feDistantLight azimuth="235" elevation="66" />
    </feDiffuseLighting>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1="1.08" />
  </filter>
  <filter id="rough" x="0" y="0" width="1" height="1">
    <feTurbulence type="fractalNoise" baseFrequency=".045" numOctaves="5" seed="4" />
    <feDiffuseLighting surfaceScale="4">
      <feDistantLight azimuth="235" elevation="58" />
    </feDiffuseLighting>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1="1.15" />
  </filter>
  <filter id="stain" x="-.5" y="-.5" width="2" height="2">
    <feTurbulence type="fractalNoise" baseFrequency=".013" numOctaves="4" seed="11" />
    <feDisplacementMap in="SourceGraphic" scale="85" xChannelSelector="R" yChannelSelector="G" />
    <feGaussianBlur stdDeviation="1.6" />
  </filter>
  <filter id="torn" x="-.5" y="-.5" width="2" height="2">
    <feTurbulence type="fractalNoise" baseFrequency=".04" numOctaves="4" seed="2" />
    <feDisplacementMap in="SourceGraphic" scale="30" xChannelSelector="R" yChannelSelector="G" />
  </filter>
  <filter id="speckle">
    <feTurbulence type="fractalNoise" baseFrequency=".11" numOctaves="4" seed="9" />
    <feComponentTransfer><feFuncA type="linear" slope="7" intercept="-3.2" /></feComponentTransfer>
    <feComposite in="SourceGraphic" operator="in" />
  </filter>
  <filter id="flecks">
    <feTurbulence type="fractalNoise" baseFrequency=".07 .3" numOctaves="3" seed="5" />
    <feComponentTransfer><feFuncA type="linear" slope="12" intercept="-7.4" /></feComponentTransfer>
    <feComposite in="SourceGraphic" operator="in" />
  </filter>
  <filter id="peel">
    <feTurbulence type="fractalNoise" baseFrequency=".018 .05" numOctaves="5" seed="8" />
    <feComponentTransfer><feFuncA type="linear" slope="70" intercept="-39" /></feComponentTransfer>
    <feComposite in="SourceGraphic" operator="in" />
    <feDropShadow dx="0" dy="-1.5" stdDeviation=".6" flood-opacity=".6" />
  </filter>
  <filter id="blur" x="-.5" y="-.5" width="2" height="2">
    <feGaussianBlur stdDeviation="11" />
  </filter>
</svg>
<div id="scene"></div>
<div id="vignette"></div>
