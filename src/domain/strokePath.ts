type Point = [x: number, y: number];

function formatInterpolatedPoint(
  [startX, startY]: Point,
  [endX, endY]: Point,
  fraction: number,
): string {
  'worklet';
  const x = startX + (endX - startX) * fraction;
  const y = startY + (endY - startY) * fraction;
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/**
 * Returns the SVG path of a smooth stroke: a parabola around each vertex joins the midpoints of its
 * two segments. The screen and the PDF both draw this path; PDF has only cubic curves.
 */
export function formatStrokePath(vertices: Point[]): string {
  'worklet';
  return vertices
    .map((vertex, index) => {
      const previous = vertices[index - 1] ?? vertex;
      const next = vertices[index + 1] ?? vertex;
      const start = index === 0 ? `M${formatInterpolatedPoint(vertex, next, 0)}` : '';
      const firstControl = formatInterpolatedPoint(vertex, previous, 1 / 6);
      const secondControl = formatInterpolatedPoint(vertex, next, 1 / 6);
      return `${start}C${firstControl} ${secondControl} ${formatInterpolatedPoint(vertex, next, 1 / 2)}`;
    })
    .join('');
}
