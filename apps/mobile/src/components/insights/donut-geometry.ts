const FULL_TURN = 2 * Math.PI;

/** Angles in radians, clockwise from the top. */
export interface Arc {
  startAngle: number;
  endAngle: number;
}

export function divideCircle(values: readonly number[]): Arc[] {
  const total = values.reduce((sum, value) => sum + value, 0);
  let endAngle = 0;
  return values.map((value) => {
    const startAngle = endAngle;
    endAngle += (value / total) * FULL_TURN;
    return { startAngle, endAngle };
  });
}

/** The index of the arc in the direction of a point, which is relative to the center. */
export function findArcIndex(arcs: readonly Arc[], x: number, y: number): number {
  const angle = (Math.atan2(x, -y) + FULL_TURN) % FULL_TURN;
  return arcs.findIndex(({ endAngle }) => angle <= endAngle);
}
