import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { TextPromptSheet } from './TextPromptSheet';

jest.mock('./ModalSheet', () => ({ ModalSheet: 'ModalSheet' }));

const onSubmit = jest.fn();
const onClose = jest.fn();

function NoteSheet({ isOpen = true, submitsOnDismiss = true }): ReactNode {
  return (
    <TextPromptSheet
      isOpen={isOpen}
      title="New note"
      label="Note text"
      submitsOnDismiss={submitsOnDismiss}
      onSubmit={onSubmit}
      onClose={onClose}
    />
  );
}

function enterText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Note text'), text);
}

function dismissSheet() {
  fireEvent(screen.root, 'close');
}

describe('dismissing a TextPromptSheet', () => {
  beforeEach(() => jest.clearAllMocks());

  it('submits the edited text with submitsOnDismiss', () => {
    render(<NoteSheet />);
    enterText('Check the tide ');
    dismissSheet();

    expect(onSubmit).toHaveBeenCalledWith('Check the tide');
  });

  it('discards the edited text without submitsOnDismiss', () => {
    render(<NoteSheet submitsOnDismiss={false} />);
    enterText('Check the tide');
    dismissSheet();

    expect(onSubmit).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not submit the text of an earlier opening', () => {
    render(<NoteSheet />);
    enterText('Check the tide');
    screen.rerender(<NoteSheet isOpen={false} />);
    screen.rerender(<NoteSheet />);
    dismissSheet();

    expect(onSubmit).not.toHaveBeenCalled();
  });
});
