import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../../../../src/components/Logo';
import { getLanguage } from '../../../../../src/core/languages/languages';
import { spacing } from '../../../../../src/theme/spacing';
import { NavigationRow } from '../../components/NavigationRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { ScreenProps } from '../../navigation/routes';
import { usePhoneSelector } from '../../store/hooks';
import { FeatureRows } from './FeatureRows';
import { WatchCard } from './WatchCard';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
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
        <FeatureRows />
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
