/** A note's marker as SVG paths around the origin, drawn on screen and in the PDF. */
export const NOTE_MARKER = {
  size: 28,
  backgroundPath:
    'M-6 -14H6C10.4 -14 14 -10.4 14 -6V6C14 10.4 10.4 14 6 14H-6C-10.4 14 -14 10.4 -14 6V-6C-14 -10.4 -10.4 -14 -6 -14Z',
  symbolPath: 'M-6.5 -6.5H2.5L6.5 -2.5V6.5H-6.5ZM2 -6.5V-2H6.5',
  symbolColor: '#422006',
  symbolStrokeWidth: 1.6,
};
