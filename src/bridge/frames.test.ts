import { createFrameDecoder, encodeFrames, splitText } from './frames';

const MEBIBYTE = 1024 * 1024;

it('keeps a surrogate pair in one chunk', () => {
  expect(splitText('ab😀c', 3)).toEqual(['ab', '😀c']);
});

it('reassembles a message of several frames', () => {
  const message = 'é😀'.repeat(MEBIBYTE);
  const results = encodeFrames(message).map(createFrameDecoder());
  expect(results.filter((result) => result !== null)).toEqual([message]);
});

it('reassembles a message around a foreign frame', () => {
  const message = 'x'.repeat(MEBIBYTE);
  const frames = encodeFrames(message).toSpliced(1, 0, ...encodeFrames('other'));
  expect(frames.map(createFrameDecoder())).toEqual([null, 'other', message]);
});

it('ignores a string that is not a frame', () => {
  expect(createFrameDecoder()('{"type":"analytics"}')).toBeNull();
});

it('ignores a frame above the size limit', () => {
  expect(createFrameDecoder()(`pagefold:a:last:${'x'.repeat(MEBIBYTE)}`)).toBeNull();
});

it('does not buffer an endless message', () => {
  const decodeFrame = createFrameDecoder();
  const frame = `pagefold:a:more:${'x'.repeat(MEBIBYTE / 2)}`;
  for (let index = 0; index < 100; index++) decodeFrame(frame);
  expect(decodeFrame('pagefold:a:last:')?.length).toBeLessThanOrEqual(32 * MEBIBYTE);
});
