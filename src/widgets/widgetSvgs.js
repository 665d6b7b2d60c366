import { LIGHT_COLORS } from "../constants/palette";

const { heroText, heroTextSecondary, ring: ringColor } = LIGHT_COLORS;
const RING_RADIUS = 44;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

function createSvg(shapes) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">${shapes}</g>
  </svg>`;
}

/** `progress` is between 0 and 1. */
export function createRingSvg(progress) {
  const circle = `cx="50" cy="50" r="${RING_RADIUS}" stroke-width="11"`;
  const track = `<circle ${circle} stroke="${heroText}" stroke-opacity="0.16"/>`;
  // A dash of length 0 would still draw its round cap.
  if (progress === 0) return createSvg(track);
  const arc = `<circle ${circle} stroke="${ringColor}" transform="rotate(-90 50 50)"
    stroke-dasharray="${RING_CIRCUMFERENCE * progress} ${RING_CIRCUMFERENCE}"/>`;
  return createSvg(track + arc);
}

export function createCheckmarkSvg() {
  return createSvg(`<path d="M16 54l24 24 44-52" stroke="${heroText}" stroke-width="15"/>`);
}

export function createHouseSvg() {
  return createSvg(`<path d="M50 12L10 48h12v38h18V62h20v24h18V48h12z" stroke-width="6"
    fill="${heroTextSecondary}" stroke="${heroTextSecondary}"/>`);
}
