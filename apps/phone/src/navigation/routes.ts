import { useNavigation } from '@react-navigation/native';
import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';
import type { Alias } from '../../../../src/core/dictionary/aliases';
import type { WordInput } from '../../../../src/core/dictionary/userWords';
import type {
  HelpSectionId,
  HelpTopicId,
} from '../../../../src/core/help/helpTopics';
import type { Help } from '../../../../src/core/help/loadHelp';
import type { ServiceName } from '../../../../src/core/online/endpoint';

export type EntryKind = 'words' | 'aliases';

export type PhoneRoutes = {
  Home: undefined;
  Pair: undefined;
  Watch: undefined;
  LanguagePacks: undefined;
  Backup: undefined;
  Words: { kind: EntryKind };
  WordForm: { word?: WordInput };
  AliasForm: { alias?: Alias };
  Import: undefined;
  Help: undefined;
  HelpArticle: {
    help: Help;
    sectionId: HelpSectionId;
    /** Every topic of the section. */
    topicIds: readonly HelpTopicId[];
    topicId: HelpTopicId;
  };
  OnlineServices: undefined;
  EndpointForm: { service: ServiceName };
  InterfaceLanguage: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof PhoneRoutes> = StackScreenProps<
  PhoneRoutes,
  Name
>;

export function usePhoneNavigation(): StackNavigationProp<PhoneRoutes> {
  return useNavigation();
}
