import { getAutoScrollVelocity } from './autoScroll';

describe('getAutoScrollVelocity', () => {
  it('is zero away from the edges', () => {
    expect(getAutoScrollVelocity(300, 600)).toBe(0);
  });

  it('is negative near the top', () => {
    expect(getAutoScrollVelocity(10, 600)).toBeLessThan(0);
  });

  it('increases towards the bottom', () => {
    expect(getAutoScrollVelocity(590, 600)).toBeGreaterThan(getAutoScrollVelocity(560, 600));
  });

  it('stops increasing beyond the viewport', () => {
    expect(getAutoScrollVelocity(900, 600)).toBe(getAutoScrollVelocity(600, 600));
  });
});
