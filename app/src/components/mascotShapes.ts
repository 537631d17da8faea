/**
 * The mascot's geometry, shared by the component and the script that renders the app icons.
 * The left mug is given; the right one is its mirror image.
 */
export const mascotShapes = {
  width: 160,
  height: 104,
  leftMugTransform: 'translate(23 43) rotate(5)',
  rightMugTransform: 'translate(137 43) scale(-1 1) rotate(5)',
  body: 'M3 0H52A3 3 0 0 1 55 3V34A19 19 0 0 1 36 53H19A19 19 0 0 1 0 34V3A3 3 0 0 1 3 0Z',
  handle: 'M2 13H-5A12.5 12.5 0 0 0 -5 38H2',
  handleWidth: 7,
  face: 'M14.5 23Q19 16.5 23.5 23M32.5 23Q37 16.5 41.5 23M22 32Q28 38.5 34 32',
  faceWidth: 2.4,
  heart: 'M80 35C70 28 63 21.5 63 13A9 9 0 0 1 80 8.5A9 9 0 0 1 97 13C97 21.5 90 28 80 35Z',
} as const;
