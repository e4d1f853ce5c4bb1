import './support/mocks';

import BottomSheet from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from '@/components/review/Sheet';

// The library's mock never opens by itself, which is how the real one fails on a busy phone.

const snapToIndex = jest.spyOn(BottomSheet.prototype, 'snapToIndex');
const sheetProps = () => screen.UNSAFE_getByType(BottomSheet).props;

beforeEach(() => {
  jest.useFakeTimers();
  snapToIndex.mockClear();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Sheet label="Review" rowCount={1} closesOnOutsideTap onClose={() => {}} />
    </SafeAreaInsetsContext>
  );
});

test('a sheet that did not open by itself is asked to, until it has', () => {
  expect(sheetProps().containerLayoutState.value.height).toBe(Dimensions.get('window').height);
  expect(sheetProps().enablePanDownToClose).toBe(false);
  act(() => jest.advanceTimersByTime(900));
  expect(snapToIndex.mock.calls).toEqual([[0], [0]]);

  act(() => sheetProps().onChange(0));
  act(() => jest.advanceTimersByTime(5000));
  expect([snapToIndex.mock.calls.length, sheetProps().enablePanDownToClose]).toEqual([2, true]);
});

test('it is placed again after an app switch', () => {
  act(() => sheetProps().onChange(0));
  const [, onAppState] = AppState.addEventListener.mock.calls.at(-1);
  onAppState('background');
  expect(snapToIndex).not.toHaveBeenCalled();
  onAppState('active');
  expect(snapToIndex.mock.calls).toEqual([[0]]);
});
