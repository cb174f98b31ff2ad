/** The gauge's drawing space, in points at full size. The arc is open at the bottom. */
export const GAUGE = {
  width: 344,
  height: 296,
  centre: 172,
  radius: 156,
  strokeWidth: 18,
  /** Of the font size. It centres a digit vertically on its point. */
  baselineOffsetRatio: 0.35,
};

const SWEEP_RADIANS = 1.5 * Math.PI;
const SCOOTER_SPEED_HEADROOM = 1.1;
const TICKS_PER_LABEL = 5;

/** The point at radius from the centre, for a fraction of the scale from 0 to 1. */
export function getGaugePoint(fraction: number, radius: number): { x: number; y: number } {
  const radiansFromTop = (fraction - 0.5) * SWEEP_RADIANS;
  return {
    x: GAUGE.centre + radius * Math.sin(radiansFromTop),
    y: GAUGE.centre - radius * Math.cos(radiansFromTop),
  };
}

/** The SVG path of a radial line. */
export function createRadialPath(fraction: number, innerRadius: number, outerRadius: number): string {
  const inner = getGaugePoint(fraction, innerRadius);
  const outer = getGaugePoint(fraction, outerRadius);
  return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
}

const ARC_START = getGaugePoint(0, GAUGE.radius);
const ARC_END = getGaugePoint(1, GAUGE.radius);
export const ARC_PATH = `M${ARC_START.x} ${ARC_START.y}A${GAUGE.radius} ${GAUGE.radius} 0 1 1 ${ARC_END.x} ${ARC_END.y}`;
export const ARC_LENGTH = GAUGE.radius * SWEEP_RADIANS;

function getLabelStep(maxSpeed: number): number {
  if (maxSpeed <= 25) return 5;
  return maxSpeed <= 60 ? 10 : 20;
}

/** The end of the scale: a round number above scooterSpeed that also covers markedSpeed. Any speed unit. */
export function computeGaugeMax(scooterSpeed: number, markedSpeed: number): number {
  const minSpeed = Math.max(scooterSpeed * SCOOTER_SPEED_HEADROOM, markedSpeed);
  const labelStep = getLabelStep(minSpeed);
  return Math.ceil(minSpeed / labelStep) * labelStep;
}

/** label is null for a minor tick. */
export function listGaugeTicks(maxSpeed: number): { fraction: number; label: number | null }[] {
  const labelStep = getLabelStep(maxSpeed);
  const intervalCount = (maxSpeed / labelStep) * TICKS_PER_LABEL;
  return Array.from({ length: intervalCount + 1 }, (_, index) => ({
    fraction: index / intervalCount,
    label: index % TICKS_PER_LABEL === 0 ? (index / TICKS_PER_LABEL) * labelStep : null,
  }));
}
