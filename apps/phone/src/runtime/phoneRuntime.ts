import type { i18n as I18n } from 'i18next';
import { createPhoneCompanion } from '../../../../src/core/companion/createPhoneCompanion';
import type { PhoneCompanion } from '../../../../src/core/companion/phoneCompanion';
import type { PhoneServices } from '../../../../src/core/device/services';
import { createI18n } from '../../../../src/localization/createI18n';
import { createPhoneStore, type PhoneStore } from '../store/phoneStore';
import { startUnsentListSync } from './unsentListSync';

export interface PhoneRuntime {
  services: PhoneServices;
  store: PhoneStore;
  i18n: I18n;
  companion: PhoneCompanion;
}

export async function createPhoneRuntime(
  services: PhoneServices,
): Promise<PhoneRuntime> {
  const store = await createPhoneStore(services.keyValueStorage);
  const i18n = await createI18n({
    deviceLanguageTags: services.deviceInfo.languageTags,
    getSelectedLanguage: () => store.getState().preferences.uiLanguage,
    subscribe: store.subscribe,
  });
  const companion = await createPhoneCompanion(services);
  startUnsentListSync(store, companion);
  return { services, store, i18n, companion };
}
