import { DEFAULT_LAYOUT } from '@/domain/layout';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { parseStoredSettings } from './storedSettings';

it.each([null, '', '{"appearance":', 'null', '[]'])('returns the defaults for %p', (json) => {
  expect(parseStoredSettings(json)).toEqual(DEFAULT_SETTINGS);
});

it('keeps valid fields beside invalid and unknown ones', () => {
  const json = JSON.stringify({ appearance: 'dark', defaultMode: 'invalid', unknownField: 1 });

  expect(parseStoredSettings(json)).toEqual({ ...DEFAULT_SETTINGS, appearance: 'dark' });
});

it('merges a partly valid layout over the default layout', () => {
  const json = JSON.stringify({ defaultLayout: { paper: 'Letter', imageDpi: 9 } });

  expect(parseStoredSettings(json).defaultLayout).toEqual({ ...DEFAULT_LAYOUT, paper: 'Letter' });
});
