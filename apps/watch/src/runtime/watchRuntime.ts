import type { i18n as I18n } from 'i18next';
import {
  createObservable,
  type MutableObservable,
} from '../../../../src/core/common/observable';
import type { WatchServices } from '../../../../src/core/device/services';
import {
  createEndpointStore,
  type EndpointStore,
} from '../../../../src/core/online/endpointStore';
import { createI18n } from '../../../../src/localization/createI18n';
import { createCrownRouter, type CrownRouter } from './crownRouter';
import { createWatchData, type WatchData } from './watchData';

/** One instance serves the keyboard and the watch app, so each sees the other's changes. */
export interface WatchRuntime extends WatchData {
  services: WatchServices;
  i18n: I18n;
  crownRouter: CrownRouter;
  endpointStore: EndpointStore;
  /** The result of the last permission prompt. It is kept here because the prompt unmounts the keyboard. */
  isMicrophoneBlocked: MutableObservable<boolean>;
}

export async function createWatchRuntime(
  services: WatchServices,
): Promise<WatchRuntime> {
  const { store, packLibrary } = await createWatchData(services);
  const i18n = await createI18n({
    deviceLanguageTags: services.deviceInfo.languageTags,
    getSelectedLanguage: () => store.getState().preferences.uiLanguage,
    subscribe: store.subscribe,
  });
  return {
    services,
    store,
    packLibrary,
    i18n,
    crownRouter: createCrownRouter(services.rotaryInput),
    endpointStore: createEndpointStore(services.secretStorage),
    isMicrophoneBlocked: createObservable(false),
  };
}
