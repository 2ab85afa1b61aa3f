const AUTOSAVE_INTERVAL_MS = 2000;

export type SaveState = { status: 'saved' | 'unsaved' } | { status: 'failed'; error: unknown };

/** Saves the latest text at most one interval after it changed, also during continuous typing. */
export class DraftAutosaver {
  private readonly saveText: (text: string) => Promise<void>;
  private readonly onStateChange: (state: SaveState) => void;
  private unsavedText: string | null = null;
  private hasFailed = false;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(
    saveText: (text: string) => Promise<void>,
    onStateChange: (state: SaveState) => void,
  ) {
    this.saveText = saveText;
    this.onStateChange = onStateChange;
  }

  scheduleSave(text: string): void {
    this.unsavedText = text;
    // A failure stays reported until a save succeeds.
    if (!this.hasFailed) this.onStateChange({ status: 'unsaved' });
    this.timeoutId ??= setTimeout(() => void this.flushChanges(), AUTOSAVE_INTERVAL_MS);
  }

  /** Saves immediately. It reports a failure through `onStateChange` and never rejects. */
  async flushChanges(): Promise<void> {
    clearTimeout(this.timeoutId);
    this.timeoutId = undefined;
    const text = this.unsavedText;
    if (text === null) return;
    try {
      await this.saveText(text);
      this.hasFailed = false;
      if (this.unsavedText === text) this.unsavedText = null;
      this.onStateChange({ status: this.unsavedText === null ? 'saved' : 'unsaved' });
    } catch (error) {
      this.hasFailed = true;
      this.onStateChange({ status: 'failed', error });
    }
  }
}
