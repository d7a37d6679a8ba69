const TILE_SIZE = 900;

const drawStreets = (spacing, width) => `
  <pattern id="streets${width}" width="${spacing * 0.8}" height="${spacing}"
    patternUnits="userSpaceOnUse" patternTransform="rotate(-17)">
    <path d="M0 ${width}H${spacing}M${width} 0V${spacing}" stroke="#FFF" stroke-width="${width}"/>
  </pattern>
  <rect width="100%" height="100%" fill="url(#streets${width})"/>`;

const TILE = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}">
  <rect width="100%" height="100%" fill="#E9EDF2"/>
  ${drawStreets(68, 2.5)}${drawStreets(272, 7)}
  <g fill="#D5E8D4" transform="rotate(-17 450 450)">
    <rect x="440" y="275" width="112" height="100" rx="6"/>
    <rect x="220" y="620" width="120" height="90" rx="6"/>
    <rect x="700" y="520" width="100" height="130" rx="6"/>
  </g>
  <path d="M0 520C110 560 190 470 300 492S420 552 490 540 590 490 680 500 800 484 900 520"
    fill="none" stroke="#C3DAF3" stroke-width="24"/>
  <path d="M335 0C315 300 355 600 335 900" fill="none" stroke="#FFF" stroke-width="11"/>
</svg>`;

/** A CSS image of invented streets. It stands in for map tiles and does not scale with the zoom. */
export const STREET_BACKDROP = `url("data:image/svg+xml,${encodeURIComponent(TILE)}")`;
