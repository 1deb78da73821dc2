import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../../src/components/AppText';
import { darkColors } from '../../../../../src/theme/colors';
import { fonts } from '../../../../../src/theme/typography';
import { IconButton } from '../../components/IconButton';
import type { ScreenProps } from '../../navigation/routes';
import { moveItem } from '../common/moveItem';
import { ReorderableList } from '../common/ReorderableList';
import { useCustomCharacters } from './useCustomCharacters';

export function DiacriticOrderScreen({
  route,
}: ScreenProps<'DiacriticOrder'>): ReactElement {
  const { t } = useTranslation();
  const { characters, saveCharacters } = useCustomCharacters(route.params);

  return (
    <ReorderableList
      title={t('settings.diacritics.order')}
      items={characters}
      getName={character => character}
      renderContent={(character, index) => (
        <>
          <AppText style={styles.character}>{character}</AppText>
          {index > 0 && (
            <IconButton
              icon="arrow-up"
              label={`${t('settings.reorder.moveUp')}, ${character}`}
              onPress={() =>
                saveCharacters(moveItem(characters, index, index - 1))
              }
            />
          )}
        </>
      )}
      onReorder={saveCharacters}
    />
  );
}

const styles = StyleSheet.create({
  character: {
    flex: 1,
    alignSelf: 'center',
    fontFamily: fonts.medium,
    fontSize: 22,
    color: darkColors.text,
  },
});
