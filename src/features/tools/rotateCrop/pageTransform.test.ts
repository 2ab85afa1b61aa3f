import { IDENTITY_TRANSFORM, rotateTransform, toPageEdits } from './pageTransform';

const topHalfRect = { left: 0, top: 0, right: 1, bottom: 0.5 };

describe('toPageEdits', () => {
  it('lists only the changed pages', () => {
    expect(toPageEdits([IDENTITY_TRANSFORM, rotateTransform(IDENTITY_TRANSFORM, -90)])).toEqual([
      { pageNumber: 2, rotation: 270, cropBox: null },
    ]);
  });

  it('omits a page that was turned and turned back', () => {
    expect(toPageEdits([rotateTransform(rotateTransform(IDENTITY_TRANSFORM, 90), -90)])).toEqual(
      [],
    );
  });

  it('keeps the same content when a cropped page is rotated', () => {
    const [edit] = toPageEdits([rotateTransform({ rotation: 0, cropRect: topHalfRect }, 90)]);
    expect(edit?.cropBox).toEqual({ x: 0, y: 0, width: 1, height: 0.5 });
  });

  it('maps a crop of a rotated page to the unrotated page', () => {
    const [edit] = toPageEdits([{ rotation: 90, cropRect: topHalfRect }]);
    expect(edit?.cropBox).toEqual({ x: 0, y: 0, width: 0.5, height: 1 });
  });
});
