import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

it('mounts its children again after the user leaves the error screen', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Content(): ReactNode {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to Convert' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
