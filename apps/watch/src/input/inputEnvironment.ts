import type { Observable } from '../../../../src/core/common/observable';
import type { InputEnvironment } from '../../../../src/core/input/reducer/inputState';
import { createPredictor } from '../../../../src/core/prediction/createPredictor';
import { createModelCache } from '../../../../src/core/prediction/model/languageModel';
import { createTouchDecoder } from '../../../../src/core/touch/createTouchDecoder';
import type { PackLibrary } from '../packs/packLibrary';
import {
  createWatchSelector,
  selectEnabledLanguageCodes,
  selectUserDictionary,
} from '../store/selectors';
import type { WatchState, WatchStore } from '../store/watchStore';

export type PackSource = Pick<PackLibrary, 'getOpenPacks'>;

/** Changes with the preferences, the languages and the user dictionary, and with no other state. */
export function observeInputEnvironment(
  store: WatchStore,
  packSource: PackSource,
): Observable<InputEnvironment> {
  const selectEnvironment = createWatchSelector(
    [
      (state: WatchState) => state.preferences,
      selectEnabledLanguageCodes,
      selectUserDictionary,
      () => packSource.getOpenPacks().packs,
    ],
    (preferences, languageCodes, dictionary, packs): InputEnvironment => {
      const sources = { packs, dictionary };
      // The model that predicts the next word also decodes its touches.
      const getModel = createModelCache(sources);
      return {
        preferences,
        languageCodes,
        hasPacks: packs.length > 0,
        dictionary,
        predictor: createPredictor(sources, getModel),
        touchDecoder: createTouchDecoder(sources, getModel),
      };
    },
  );

  function getValue(): InputEnvironment {
    return selectEnvironment(store.getState());
  }

  return {
    getValue,
    subscribe(listener) {
      let environment = getValue();
      return store.subscribe(() => {
        if (getValue() !== environment) {
          environment = getValue();
          listener(environment);
        }
      });
    },
  };
}
