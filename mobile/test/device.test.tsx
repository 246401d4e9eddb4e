import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { presentPaymentSheet } from '@stripe/stripe-react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { appPaths } from '@wirehand/core';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { advanceTime, listRequestBodies, pressButton, renderApp } from './render-app';

it.each([
  ['Camera', /Camera access is off/],
  ['Photos', /can't open your photos/],
])('uploads from Files when %s is denied', async (source, expectedMessage) => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  launchImageLibraryAsync.mockRejectedValue(new Error('Permission denied'));
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///license.pdf', name: 'license.pdf' }],
  });
  const { server } = renderApp('/application');
  await pressButton('Step 2: License');

  await pressButton(source);
  await screen.findByText(expectedMessage);
  await pressButton('Files');
  await advanceTime(1000);

  expect(listRequestBodies(server, 'uploadLicense')).toHaveLength(1);
});

it("draws job pins but not the user's position when location is denied", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  renderApp(appPaths.activityMap);

  await pressButton('Show my position');

  await screen.findByText(/Your location isn't available/);
  expect(await screen.findByLabelText('Panel upgrade')).toBeOnTheScreen();
  expect(screen.queryByLabelText('You')).toBeNull();
});

it.each([
  [{}, [{ setupId: 'seti_1' }]],
  [{ error: { code: 'Canceled' } }, []],
])(
  'after the PaymentSheet result %j, confirms the setups %j',
  async (sheetResult, expectedBodies) => {
    presentPaymentSheet.mockResolvedValue(sheetResult);
    const { server } = renderApp(appPaths.paymentMethod);

    await pressButton('Replace card');
    await waitFor(() => expect(presentPaymentSheet).toHaveBeenCalled());
    await advanceTime(1000);

    expect(listRequestBodies(server, 'completeCardSetup')).toEqual(expectedBodies);
  },
);

it('shares the signed agreement as a local PDF', async () => {
  renderApp(appPaths.settings);

  await pressButton(/Services agreement/);
  await pressButton('Share or save');

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

it("sets a date through the platform's picker", async () => {
  const pickedDate = new Date(2027, 1, 3);
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
    onValueChange({}, pickedDate),
  );
  renderApp('/jobs/new');

  await pressButton('Start date');
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, pickedDate);
    await pressButton('Done');
  }

  expect(await screen.findByText('Feb 3, 2027')).toBeOnTheScreen();
});
