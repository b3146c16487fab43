import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

test('a render error shows the fallback, whose retry renders the children again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isFailing = true;
  function Content() {
    if (isFailing) {
      throw new Error('render failed');
    }
    return <Text>Content</Text>;
  }
  render(
    <ErrorBoundary
      renderFallback={(error, retryRender) => (
        <Button title={error.message} onPress={retryRender} />
      )}
    >
      <Content />
    </ErrorBoundary>,
  );

  isFailing = false;
  fireEvent.press(screen.getByText(/render failed/i));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
