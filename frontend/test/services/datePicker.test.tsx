import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PastDateField } from '@/components/ui/PastDateField';
import { NativeDatePicker } from '@/services/NativeDatePicker';
import { renderComponent } from '@/test/support/renderComponent';

// The Android preset lacks the native modules that the library requires on import.
jest.mock('@react-native-community/datetimepicker', () => {
  Object.assign(jest.requireActual('react-native').NativeModules, {
    RNCDatePicker: {},
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  });
  return jest.requireActual('@react-native-community/datetimepicker');
});

// 23:30 UTC on the previous day.
const SUMMER_NIGHT = new Date(1990, 6, 23, 0, 30);

const onChange = jest.fn();
const buildField = (props) => (
  <PastDateField label="Born" value="1985-03-02" onChange={onChange} {...props} />
);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function openPicker(props) {
  await renderComponent(buildField(props), { DatePicker: NativeDatePicker });
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 9) });
  pressButton(/^Born/);
}

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

if (Platform.OS === 'android') {
  describe('the Android dialog', () => {
    const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation();
    const getDialogOptions = () => openDialog.mock.lastCall[0];

    it('opens at noon on the current value', async () => {
      await openPicker({ value: '1985-03-02' });

      expect(getDialogOptions().value).toEqual(new Date(1985, 2, 2, 12));
    });

    it('allows no date after today', async () => {
      await openPicker();

      expect(getDialogOptions().maximumDate).toEqual(new Date(2027, 0, 8, 23, 59, 59, 999));
    });

    it('starts on the year list for a birth date', async () => {
      await openPicker({ startsWithYear: true });

      expect(getDialogOptions().startOnYearSelection).toBe(true);
    });

    it('reports the local date in summer time', async () => {
      await openPicker();

      act(() => getDialogOptions().onValueChange({}, SUMMER_NIGHT));

      expect(onChange).toHaveBeenCalledWith('1990-07-23');
    });

    it('does not open again when a callback changes', async () => {
      await openPicker();

      screen.rerender(buildField({ onChange: jest.fn() }));

      expect(openDialog).toHaveBeenCalledTimes(1);
    });

    it('reports to the latest callback', async () => {
      const latestOnChange = jest.fn();
      await openPicker();
      screen.rerender(buildField({ onChange: latestOnChange }));

      act(() => getDialogOptions().onValueChange({}, SUMMER_NIGHT));

      expect(latestOnChange).toHaveBeenCalledTimes(1);
    });

    it.each(['onDismiss', 'onError'])('can open again after %s', async (callbackName) => {
      await openPicker();
      act(() => getDialogOptions()[callbackName]());

      pressButton(/^Born/);

      expect(openDialog).toHaveBeenCalledTimes(2);
    });

    it('closes when its screen unmounts', async () => {
      await openPicker();

      screen.unmount();

      expect(dismissDialog).toHaveBeenCalledWith('date');
    });
  });
} else {
  describe('the iOS sheet', () => {
    const scrollToDate = async (date) =>
      fireEvent(await screen.findByLabelText('Born'), 'change', {
        nativeEvent: { timestamp: date.getTime() },
      });

    it.each([
      [true, 'spinner'],
      [false, 'inline'],
    ])('with startsWithYear %s, uses the %s display', async (startsWithYear, expectedDisplay) => {
      await openPicker({ startsWithYear });

      expect(await screen.findByLabelText('Born')).toHaveProp('displayIOS', expectedDisplay);
    });

    it('reports the local date in summer time on Done', async () => {
      await openPicker();
      await scrollToDate(SUMMER_NIGHT);

      pressButton('Done');

      expect(onChange.mock.calls).toEqual([['1990-07-23']]);
    });

    it('discards the date on Cancel', async () => {
      await openPicker();
      await scrollToDate(SUMMER_NIGHT);

      pressButton('Cancel');

      expect(onChange).not.toHaveBeenCalled();
    });
  });
}
