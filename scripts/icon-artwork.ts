/** Phosphor's Feather in its duotone weight, on a 256-unit grid. */
const FEATHER_OUTLINE_PATH =
  'M221.28 34.75a64 64 0 0 0-90.49 0L60.69 104A15.9 15.9 0 0 0 56 115.31v73.38l-29.66 29.65a8 8 0 0 0 11.32 11.32L67.32 200h73.38a15.92 15.92 0 0 0 11.3-4.68l69.23-70a64 64 0 0 0 .05-90.57m-79.21 11.31A48 48 0 0 1 211.79 112h-56.46l34.35-34.34a8 8 0 0 0-11.32-11.32L120 124.69V67.87ZM72 115.35l32-31.67v57l-32 32ZM140.7 184H83.32l56-56h56.74Z';
const FEATHER_FILL_PATH =
  'm215.8 119.6-69.26 70.06a8 8 0 0 1-5.65 2.34H64.2v-76.69a8 8 0 0 1 2.34-5.65l45.66-45.14V144l24-24Z';

const RAY_COUNT = 48;
const RAYS_PER_LONG_RAY = 3;

// Every layer is drawn on a canvas from -100 to 100 on both axes.

/** A gradient from `centerColor` to `edgeColor` that fills the canvas. */
export function drawBackground(centerColor: string, edgeColor: string): string {
  return `
    <radialGradient id="glow" r="0.62">
      <stop stop-color="${centerColor}"/><stop offset="1" stop-color="${edgeColor}"/>
    </radialGradient>
    <rect x="-100" y="-100" width="200" height="200" fill="url(#glow)"/>`;
}

/** The feather, whose grid spans `scale` times the canvas width. */
export function drawFeather(color: string, scale: number): string {
  return `
    <g fill="${color}" transform="scale(${(200 / 256) * scale}) translate(-132 -124)">
      <path d="${FEATHER_FILL_PATH}" opacity="0.28"/><path d="${FEATHER_OUTLINE_PATH}"/>
    </g>`;
}

/** The feather inside its rayed ring, whose diameter is `scale` times the canvas width. */
export function drawMedallion(color: string, scale: number): string {
  const rays = Array.from({ length: RAY_COUNT }, (_, index) => {
    const isLong = index % RAYS_PER_LONG_RAY === 0;
    return `<line y1="78" y2="${isLong ? 98 : 87}" stroke-width="${isLong ? 2.4 : 1.7}"
      opacity="${isLong ? 1 : 0.7}" transform="rotate(${(360 * index) / RAY_COUNT})"/>`;
  });
  return `
    <g transform="scale(${scale})">
      <g fill="none" stroke="${color}" stroke-linecap="round">
        ${rays.join('')}
        <circle r="70.5" stroke-width="1.2" opacity="0.55"/>
        <circle r="64" stroke-width="2.6" fill="${color}" fill-opacity="0.1"/>
      </g>
      ${drawFeather(color, 0.47)}
    </g>`;
}

export function createSvg(layers: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-100 -100 200 200">${layers.join('')}</svg>`;
}
