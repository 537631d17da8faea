import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, Platform, RefreshControl } from 'react-native';
import { RefreshControl as GestureRefreshControl } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { TabBar } from '@/navigation/TabBar';
import { ThemeProvider } from '@/theme';
import { palettes } from '@/theme/colors';

import { Button } from './Button';
import { Text } from './Text';
import { TextField } from './TextField';
import { ToastProvider, useToast } from './Toast';
import { useRefreshControl } from './useRefreshControl';

beforeEach(() => jest.useFakeTimers());

describe('Text', () => {
  it("makes room for the serif's accents on iOS, within the same box", () => {
    render(<Text variant="headline">Émile</Text>);

    expect(screen.getByText('Émile')).toHaveStyle(
      Platform.select({
        ios: { lineHeight: 40, paddingTop: 7, marginVertical: -3.5 },
        android: { lineHeight: 40, paddingTop: undefined },
      }),
    );
  });

  it('drops the line height of shrinking text on iOS', () => {
    render(
      <Text variant="heroAmount" adjustsFontSizeToFit>
        $25
      </Text>,
    );

    expect(screen.getByText('$25')).toHaveStyle({
      lineHeight: Platform.select({ ios: undefined, android: 46 }),
    });
  });

  it('leaves body text as it is', () => {
    render(<Text>Dishes</Text>);

    expect(screen.getByText('Dishes')).toHaveStyle({ lineHeight: 21, paddingTop: undefined });
  });
});

describe('TextField', () => {
  it('highlights a selection in a colour that leaves it legible', () => {
    const { primary, primaryTint } = palettes.light;

    render(<TextField label="Name" />);

    expect(screen.getByLabelText('Name')).toHaveProp(
      'selectionColor',
      Platform.select({ ios: primary, android: primaryTint }),
    );
  });

  it('has the screen reader speak its error', () => {
    render(<TextField label="Name" error="Enter a name." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
  });
});

it('lifts a toast above modal screens on iOS', () => {
  function Trigger() {
    const showToast = useToast();
    return <Button label="Show" onPress={() => showToast({ message: 'Saved.' })} />;
  }
  render(<Trigger />, { wrapper: ToastProvider });

  fireEvent.press(screen.getByText('Show'));

  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(
    Platform.select({ ios: 1, android: 0 }),
  );
});

it("keeps the tab bar clear of Android's navigation buttons", () => {
  render(<TabBar state={{ index: 0, routes: [] }} insets={{ bottom: 48 }} />);

  expect(screen.root).toHaveStyle({ paddingBottom: Platform.select({ ios: 40, android: 48 }) });
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])("gives the OS's dialogs the appearance %s", async (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await AsyncStorage.setItem('preference.appearance', appearance);

  render(<Text>Ready</Text>, { wrapper: ThemeProvider });
  await screen.findByText('Ready');

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it("gives a gesture-handler list that library's refresh control on Android", () => {
  const { result } = renderHook(() => useRefreshControl(jest.fn(), { isInGestureList: true }));

  expect(result.current.type).toBe(
    Platform.select({ ios: RefreshControl, android: GestureRefreshControl }),
  );
});
