import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguage } from '../../../../../src/core/languages/languages';
import { useLinkState } from '../../companion/companionContext';
import { Row } from '../../components/Row';
import { ScalingList } from '../../components/ScalingList';
import type { ScreenProps } from '../../navigation/routes';
import { useWatchSelector } from '../../store/hooks';
import {
  selectEnabledLanguageCodes,
  selectUserWords,
} from '../../store/selectors';
import { useNotices } from './useNotices';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const notices = useNotices();
  const { peerName } = useLinkState();
  const languageNames = useWatchSelector(selectEnabledLanguageCodes).map(
    code => getLanguage(code).name,
  );
  const wordCount = useWatchSelector(selectUserWords).length;
  const aliasCount = useWatchSelector(state => state.aliases.entries.length);

  return (
    <ScalingList title="Nonet">
      {notices.map(notice => (
        <Row
          key={notice.label}
          {...notice}
          icon="alert-outline"
          variant="warning"
        />
      ))}
      <Row
        icon="web"
        label={t('settings.languages.title')}
        detail={languageNames.join(', ') || t('settings.languages.noneEnabled')}
        maxLineCount={2}
        onPress={() => navigation.navigate('Languages')}
      />
      <Row
        icon="book-open-variant"
        accent="green"
        label={t('settings.dictionary.title')}
        detail={t('common.wordCount', { count: wordCount })}
        onPress={() => navigation.navigate('Dictionary')}
      />
      <Row
        icon="lightning-bolt"
        accent="amber"
        label={t('settings.aliases.title')}
        detail={t('common.aliasCount', { count: aliasCount })}
        onPress={() => navigation.navigate('Aliases')}
      />
      <Row
        icon="format-letter-case"
        accent="violet"
        label={t('settings.diacritics.title')}
        onPress={() => navigation.navigate('Diacritics')}
      />
      <Row
        icon="tune-variant"
        label={t('settings.preferences.title')}
        onPress={() => navigation.navigate('Preferences')}
      />
      <Row
        testID="home-pairing"
        icon="cellphone-link"
        accent="green"
        label={t('settings.pairing')}
        detail={peerName ?? t('pairing.unpaired')}
        onPress={() => navigation.navigate('Pairing')}
      />
      <Row
        icon="cloud-outline"
        label={t('online.title')}
        onPress={() => navigation.navigate('OnlineServices')}
      />
      <Row
        icon="earth"
        accent="amber"
        label={t('settings.interfaceLanguage.title')}
        onPress={() => navigation.navigate('InterfaceLanguage')}
      />
      <Row
        icon="shield-lock-outline"
        accent="violet"
        label={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Row
        icon="help"
        label={t('settings.help.title')}
        onPress={() => navigation.navigate('Help')}
      />
      <Row
        icon="information-outline"
        accent="gray"
        label={t('settings.about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </ScalingList>
  );
}
