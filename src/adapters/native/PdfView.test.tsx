import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { PdfViewHandle } from '../views';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'NativePdf');

const PROPS = {
  uri: 'file:///documents/id.pdf',
  backgroundColor: '#E6EAF1',
  onLoad: jest.fn(),
  onPageChange: jest.fn(),
  onLinkPress: jest.fn(),
  onError: jest.fn(),
};

it('opens the file with its password, fitted to the width', () => {
  render(<PdfView {...PROPS} password="abcd" />);
  expect(screen.root.props).toMatchObject({
    source: { uri: PROPS.uri },
    password: 'abcd',
    fitPolicy: 0,
  });
});

it('reports the page count', () => {
  render(<PdfView {...PROPS} />);
  fireEvent(screen.root, 'loadComplete', 12, '/documents/id.pdf');
  expect(PROPS.onLoad).toHaveBeenCalledWith(12);
});

it('reports the current page', () => {
  render(<PdfView {...PROPS} />);
  fireEvent(screen.root, 'pageChanged', 3, 12);
  expect(PROPS.onPageChange).toHaveBeenCalledWith(3);
});

it('changes the page with a command, because a changed prop reloads the file on Android', () => {
  const ref = createRef<PdfViewHandle>();
  const setPage = jest.fn();
  render(<PdfView {...PROPS} ref={ref} />, { createNodeMock: () => ({ setPage }) });
  ref.current?.goToPage(5);
  expect(setPage).toHaveBeenCalledWith(5);
  expect(screen.root).not.toHaveProp('page');
});
