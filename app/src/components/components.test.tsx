import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { Modal, Platform } from 'react-native';

import { Button } from './Button';
import { ErrorFallback } from './ErrorFallback';
import { HeroAmount } from './HeroAmount';
import { QueryState } from './QueryState';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { ToastProvider, useToast } from './Toast';

beforeEach(() => jest.useFakeTimers());

it('ignores a press on a loading button', () => {
  const onPress = jest.fn();
  render(<Button label="Save" loading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

describe('HeroAmount', () => {
  it.each([
    ['$1,180.00', 2, '.00'],
    ['1.180,50 €', 2, ',50'],
    ['KD 1,180.500', 3, '.500'],
  ])('sets the fraction of %s apart', (amount, fractionDigits, expectedFraction) => {
    render(<HeroAmount fractionDigits={fractionDigits}>{amount}</HeroAmount>);

    expect(screen.getByText(expectedFraction)).toBeOnTheScreen();
  });

  it('does not take the thousands of a yen amount for a fraction', () => {
    render(<HeroAmount fractionDigits={0}>¥118,000</HeroAmount>);

    expect(screen.queryByText(',000')).not.toBeOnTheScreen();
  });
});

describe('QueryState', () => {
  function renderQuery(state) {
    const query = { error: null, isFetching: false, refetch: jest.fn(), ...state };
    render(
      <QueryState query={query} skeleton={null}>
        {(data) => <Text>{data}</Text>}
      </QueryState>,
    );
    return query;
  }

  it('keeps cached data after a failed refetch', () => {
    renderQuery({ data: 'cached', error: new Error('request failed') });

    expect(screen.getByText('cached')).toBeOnTheScreen();
  });

  it('retries a failed load', () => {
    const { refetch } = renderQuery({ error: new Error('request failed') });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(refetch).toHaveBeenCalled();
  });
});

describe('Sheet', () => {
  it('presents a native modal on Android only', () => {
    render(<Sheet visible title="Title" onClose={jest.fn()} />);

    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  });

  it('puts a virtualised list in a native modal on both platforms', () => {
    render(<Sheet visible scrollable={false} title="Title" onClose={jest.fn()} />);

    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
  });

  it("closes on the platform's back action", () => {
    const onClose = jest.fn();
    render(<Sheet visible title="Title" onClose={onClose} />);

    fireEvent(
      screen.getByText('Title'),
      Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose',
    );

    expect(onClose).toHaveBeenCalled();
  });

  it('leaves nothing over the screen after closing', () => {
    render(<Sheet visible title="Title" onClose={jest.fn()} />);

    screen.rerender(<Sheet visible={false} title="Title" onClose={jest.fn()} />);
    act(() => jest.advanceTimersByTime(1_000));

    expect(screen.toJSON()).toBeNull();
  });
});

describe('Toast', () => {
  function renderToast(options) {
    function Trigger() {
      const showToast = useToast();
      return <Button label="Show" onPress={() => showToast(options)} />;
    }
    render(<Trigger />, { wrapper: ToastProvider });
    fireEvent.press(screen.getByText('Show'));
  }

  it('hides by itself', () => {
    renderToast({ message: 'Saved.' });

    act(() => jest.advanceTimersByTime(5_000));

    expect(screen.queryByText('Saved.')).not.toBeOnTheScreen();
  });

  it('runs its action and hides', () => {
    const onPress = jest.fn();
    renderToast({ message: 'Logged.', action: { label: 'Undo', onPress } });

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Logged.')).not.toBeOnTheScreen();
  });
});

it('renders again after a crash when the user retries', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const renderContent = jest.fn(() => {
    throw new Error('render failed');
  });
  const Content = () => renderContent();
  render(
    <ErrorBoundary FallbackComponent={ErrorFallback}>
      <Content />
    </ErrorBoundary>,
  );
  renderContent.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
