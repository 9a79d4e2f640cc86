/** Shared by the charts and their legend, so that the two always match. */
export const STROKES = {
  series: { strokeWidth: 2.5 },
  range: { strokeWidth: 6, strokeOpacity: 0.25 },
  limit: { strokeWidth: 1.5, strokeDasharray: '4 3' },
};
