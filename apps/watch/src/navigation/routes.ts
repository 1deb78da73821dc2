import { useNavigation } from '@react-navigation/native';
import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';
import type { Alias } from '../../../../src/core/dictionary/aliases';
import type { DiacriticMap } from '../../../../src/core/dictionary/diacritics';
import type { UserWord } from '../../../../src/core/dictionary/userWords';
import type { LanguageCode } from '../../../../src/core/languages/languageCodes';
import type { ServiceName } from '../../../../src/core/online/endpoint';

export type RouteParams = {
  FirstRun: undefined;
  Home: undefined;
  Setup: undefined;
  Languages: undefined;
  AddLanguage: undefined;
  Language: { languageCode: LanguageCode };
  Install: { languageCode: LanguageCode };
  Dictionary: undefined;
  WordForm: { word?: UserWord };
  HiddenWords: undefined;
  Aliases: undefined;
  AliasForm: { alias?: Alias };
  Diacritics: undefined;
  DiacriticKeys: { languageCode: LanguageCode };
  DiacriticPicker: Omit<DiacriticMap, 'characters'>;
  DiacriticOrder: Omit<DiacriticMap, 'characters'>;
  Preferences: undefined;
  MultitapTimeout: undefined;
  Pairing: undefined;
  OnlineServices: undefined;
  EndpointForm: { service: ServiceName };
  InterfaceLanguage: undefined;
  Privacy: undefined;
  Help: undefined;
  Article: { title: string; paragraphs: string[] };
  About: undefined;
  Licenses: undefined;
  Dialog: undefined;
  Keyboard: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<
  RouteParams,
  Name
>;

export function useWatchNavigation(): StackNavigationProp<RouteParams> {
  return useNavigation<StackNavigationProp<RouteParams>>();
}
