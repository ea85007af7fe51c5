const SCALLOP_COUNT = 16;

/** The medal's shapes in a 100 × 100 box, shared by the screen and the PDF. */
export const MEDAL_ARTWORK = {
  center: { x: 50, y: 42 },
  discRadius: 27,
  ribbonPath: 'M33 60L22 92l13-4 8 11 7-30 7 30 8-11 13 4-11-32Z',
  rosettePath: buildRosettePath(50, 42, 36),
};

function buildRosettePath(centerX: number, centerY: number, radius: number): string {
  const points = Array.from({ length: SCALLOP_COUNT + 1 }, (_, index) => {
    const angle = (index / SCALLOP_COUNT) * 2 * Math.PI;
    return [centerX + radius * Math.cos(angle), centerY + radius * Math.sin(angle)]
      .map((value) => value.toFixed(2))
      .join(' ');
  });
  return `M${points.join('A8 8 0 0 1 ')}Z`;
}
