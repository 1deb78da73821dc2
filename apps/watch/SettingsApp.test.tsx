import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { waitForTransition } from '../../test/support/fakeTime';
import {
  createTestWatch,
  restartTestWatch,
  type TestWatch,
} from '../../test/support/testWatch';
import {
  createConfiguredWatch,
  pressControls,
  renderWatchApp,
  swipeBack,
} from '../../test/support/watchApp';
import { selectEnabledLanguageCodes } from './src/store/selectors';

jest.useFakeTimers();

async function openHome() {
  const watch = await createConfiguredWatch();
  await renderWatchApp(watch);
  return watch;
}

async function selectKeyboardInSystemSettings(watch: TestWatch) {
  await act(async () => watch.isForeground.setValue(false));
  watch.keyboardStatus.setValue({ isEnabled: true, isSelected: true });
  await act(async () => watch.isForeground.setValue(true));
}

test('the clock is current on return to the foreground', async () => {
  const watch = await openHome();
  await act(async () => watch.isForeground.setValue(false));
  jest.setSystemTime(new Date(2040, 0, 1, 10, 9));

  await act(async () => watch.isForeground.setValue(true));

  expect(screen.getByText('10:09')).toBeOnTheScreen();
});

describe('navigation', () => {
  test.each([
    [120, 'Nonet'],
    [30, 'Preferences'],
  ])(
    'a swipe of %d dp on Preferences ends on "%s"',
    async (distance, expectedTitle) => {
      await openHome();
      await pressControls('Preferences');

      await swipeBack('Preferences', distance);

      expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
    },
  );

  test('a swipe on the root screen closes the app', async () => {
    const onActivityRequest = jest.fn();
    (await openHome()).onActivityRequest(onActivityRequest);

    await swipeBack('Home');

    expect(onActivityRequest).toHaveBeenCalledWith('closeSettingsApp');
  });

  test('the crown scrolls only the focused list', async () => {
    const watch = await openHome();
    await pressControls('Preferences');
    fireEvent(screen.getByRole('heading'), 'contentSizeChange', 192, 600);
    const [scrollHome, scrollPreferences] = screen
      .UNSAFE_getAllByType(FlatList)
      .map(list => jest.spyOn(list.instance, 'scrollToOffset'));

    watch.rotateCrown(50);

    expect(scrollPreferences).toHaveBeenCalledWith({
      offset: 50,
      animated: false,
    });
    expect(scrollHome).not.toHaveBeenCalled();
  });
});

describe('first run', () => {
  async function openFirstRun(watchOptions = {}) {
    const watch = await createTestWatch(watchOptions);
    watch.keyboardStatus.setValue({ isEnabled: false, isSelected: false });
    await renderWatchApp(watch);
    return watch;
  }

  test('marks a step as done on return from the system settings', async () => {
    const watch = await openFirstRun();

    await selectKeyboardInSystemSettings(watch);

    expect(screen.getByLabelText('Choose Nonet, Done')).toBeOnTheScreen();
  });

  test('describes the steps if the system settings cannot be opened', async () => {
    const watch = await openFirstRun();
    watch.conditions.hasKeyboardSettings = false;

    await pressControls(/^Turn on Nonet/);

    expect(screen.getByText(/Find the keyboard list/)).toBeOnTheScreen();
  });

  test('offers the pack of the interface language as well as English', async () => {
    const { store } = await openFirstRun({ languageTags: ['de-DE'] });

    await pressControls(/^Deutsch hinzufügen/, 'Fertig');
    await pressControls(/^Englisch hinzufügen/, 'Fertig');

    expect(selectEnabledLanguageCodes(store.getState())).toEqual(['de', 'en']);
  });

  test('leaves a notice on Home when skipped, until Nonet is the keyboard', async () => {
    const watch = await openFirstRun();
    await pressControls('Skip for now');
    const notice = screen.getByLabelText(/^Turn on Nonet/);

    await selectKeyboardInSystemSettings(watch);

    expect(notice).not.toBeOnTheScreen();
  });
});

describe('storage notices', () => {
  test('reports quarantined data until it is dismissed', async () => {
    const watch = await createConfiguredWatch();
    await waitForTransition();
    watch.memory.values.set('persist:aliases/entries', '{');
    await renderWatchApp(await restartTestWatch(watch));

    await pressControls('Damaged data', 'Dismiss');

    expect(screen.queryByText('Damaged data')).toBeNull();
  });

  test('reports a failed save', async () => {
    const watch = await openHome();
    watch.conditions.isStorageFull = true;

    await pressControls('Preferences', 'Vibration');
    await swipeBack('Preferences');

    expect(screen.getByLabelText('Couldn’t save')).toBeOnTheScreen();
  });
});

describe('help and about', () => {
  test('opens a help article', async () => {
    await openHome();

    await pressControls('Help', 'Multi-tap');

    expect(screen.getByText(/three taps on 3/)).toBeOnTheScreen();
  });

  test('loads the help on Retry after a read error', async () => {
    const { services } = await openHome();
    const readAssetText = jest
      .spyOn(services.fileStorage, 'readAssetText')
      .mockRejectedValue(new Error('read failed'));
    await pressControls('Help');
    readAssetText.mockRestore();

    await pressControls('Retry');

    expect(screen.getByText('Getting started')).toBeOnTheScreen();
  });

  test('credits the sources of the language data', async () => {
    await openHome();

    await pressControls('About', 'Licences');

    expect(screen.getByText(/SUBTLEX.*OpenSubtitles/)).toBeOnTheScreen();
  });
});
