import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { pressButton } from '../../../test/interactions';
import { ErrorBoundary } from './ErrorBoundary';

function renderFailingScreen() {
  const onError = jest.fn();
  const state = { isBroken: true };
  function FailingScreen() {
    if (state.isBroken) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <ErrorBoundary onError={onError}>
      <FailingScreen />
    </ErrorBoundary>,
  );
  return { onError, state };
}

it('reports a render error', () => {
  const { onError } = renderFailingScreen();

  expect(onError).toHaveBeenCalledWith(new Error('render failed'));
});

it('renders the app again from the recovery screen', async () => {
  const { state } = renderFailingScreen();
  state.isBroken = false;

  await pressButton('Reopen Hemline');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
