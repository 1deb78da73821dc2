import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../../../../src/components/Logo';
import { LANGUAGE_CODES } from '../../../../../src/core/languages/languageCodes';
import { getLanguage } from '../../../../../src/core/languages/languages';
import { countEntries } from '../../../../../src/core/wordList/wordList';
import { spacing } from '../../../../../src/theme/spacing';
import { NavigationRow } from '../../components/NavigationRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useCompanionState } from '../../hooks/useCompanionState';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { usePhoneSelector } from '../../store/hooks';
import { WatchCard } from './WatchCard';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { watchName, installedLanguages, backups } = useCompanionState();
  const unsentCount = usePhoneSelector(state => countEntries(state.unsentList));
  const uiLanguage = usePhoneSelector(state => state.preferences.uiLanguage);
  return (
    <Screen
      title="Nonet"
      headerIcon={
        <View style={styles.logo}>
          <Logo size={32} />
        </View>
      }
    >
      <ScrollContent>
        <WatchCard />
        <RowGroup>
          <NavigationRow
            icon="web"
            accent="blue"
            title={t('phone.packs.title')}
            subtitle={
              watchName === null
                ? t('phone.home.packsHint')
                : t('phone.home.installedCount', {
                    installed: installedLanguages.length,
                    total: LANGUAGE_CODES.length,
                  })
            }
            onPress={() => navigation.navigate('LanguagePacks')}
          />
          <NavigationRow
            icon="book-open-variant"
            accent="green"
            title={t('phone.words.title')}
            subtitle={
              unsentCount > 0
                ? t('phone.home.unsentCount', { total: unsentCount })
                : t('phone.home.wordsHint')
            }
            onPress={() => navigation.navigate('Words', { kind: 'words' })}
          />
          <NavigationRow
            icon="backup-restore"
            accent="amber"
            title={t('phone.backup.title')}
            subtitle={
              backups.length > 0
                ? formatDate(backups[0].createdAt)
                : t('phone.home.noBackup')
            }
            onPress={() => navigation.navigate('Backup')}
          />
          <NavigationRow
            icon="cloud-outline"
            accent="violet"
            title={t('online.title')}
            subtitle={t('online.phone.homeHint')}
            onPress={() => navigation.navigate('OnlineServices')}
          />
        </RowGroup>
        <RowGroup>
          <NavigationRow
            icon="earth"
            accent="gray"
            title={t('phone.language.title')}
            subtitle={
              uiLanguage
                ? getLanguage(uiLanguage).name
                : t('phone.language.device')
            }
            onPress={() => navigation.navigate('InterfaceLanguage')}
          />
          <NavigationRow
            icon="help-circle-outline"
            accent="gray"
            title={t('phone.help.title')}
            subtitle={t('phone.home.helpHint')}
            onPress={() => navigation.navigate('Help')}
          />
          <NavigationRow
            icon="information-outline"
            accent="gray"
            title={t('phone.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { marginStart: 12, marginEnd: spacing.sm },
});
