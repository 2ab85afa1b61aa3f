import { DraftAutosaver, type SaveState } from './DraftAutosaver';

describe('DraftAutosaver', () => {
  const saveText = jest.fn<Promise<void>, [string]>();
  let state: SaveState;
  let autosaver: DraftAutosaver;

  beforeEach(() => {
    jest.useFakeTimers();
    saveText.mockReset().mockResolvedValue();
    autosaver = new DraftAutosaver(saveText, (nextState) => (state = nextState));
  });

  afterEach(() => jest.useRealTimers());

  it('saves every 2 s during continuous typing', async () => {
    for (const text of ['a', 'ab', 'abc', 'abcd']) {
      autosaver.scheduleSave(text);
      await jest.advanceTimersByTimeAsync(1000);
    }
    expect(saveText.mock.calls).toEqual([['ab'], ['abcd']]);
  });

  it('does not save the same change twice', async () => {
    autosaver.scheduleSave('a');
    await autosaver.flushChanges();
    await autosaver.flushChanges();
    await jest.runAllTimersAsync();
    expect(saveText).toHaveBeenCalledTimes(1);
  });

  it('stays unsaved if the text changes during a save', async () => {
    autosaver.scheduleSave('a');
    const flush = autosaver.flushChanges();
    autosaver.scheduleSave('ab');
    await flush;
    expect(state.status).toBe('unsaved');
  });

  it('keeps reporting a failure while typing continues', async () => {
    saveText.mockRejectedValueOnce(new Error('disk full'));
    autosaver.scheduleSave('a');
    await autosaver.flushChanges();
    autosaver.scheduleSave('ab');
    expect(state.status).toBe('failed');
  });

  it('saves the text of a failed save at the next flush', async () => {
    saveText.mockRejectedValueOnce(new Error('disk full'));
    autosaver.scheduleSave('a');
    await autosaver.flushChanges();
    await autosaver.flushChanges();
    expect(saveText.mock.calls).toEqual([['a'], ['a']]);
    expect(state.status).toBe('saved');
  });
});
