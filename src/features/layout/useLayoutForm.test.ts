import { DEFAULT_LAYOUT } from '@/domain/layout';

import { applyChanges, createFormState } from './useLayoutForm';

describe('applyChanges', () => {
  const invalidState = applyChanges(createFormState(DEFAULT_LAYOUT), {
    paper: 'custom',
    widthMm: '',
  });

  it('keeps the last valid layout while a field is invalid', () => {
    expect(invalidState.lastValidLayout).toEqual(DEFAULT_LAYOUT);
  });

  it('applies the edits made while a field was invalid once it is corrected', () => {
    const state = applyChanges(applyChanges(invalidState, { scale: 80 }), { widthMm: '100' });
    expect(state.lastValidLayout).toMatchObject({ paper: 'custom', widthMm: 100, scale: 80 });
  });

  it('discards an invalid custom size when a named paper is chosen', () => {
    expect(applyChanges(invalidState, { paper: 'A5' }).lastValidLayout).toEqual({
      ...DEFAULT_LAYOUT,
      paper: 'A5',
    });
  });
});
