import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  appendCustomCharacters,
  listDiacriticChoices,
  MAX_CUSTOM_CHARACTER_COUNT,
} from '../../../../../src/core/dictionary/diacriticChoices';
import { getLanguage } from '../../../../../src/core/languages/languages';
import { ControlGroup } from '../../components/ControlGroup';
import { Paragraph } from '../../components/Paragraph';
import { Row } from '../../components/Row';
import { ScalingList } from '../../components/ScalingList';
import type { ScreenProps } from '../../navigation/routes';
import { useDialogs } from '../../navigation/useDialogs';
import { TextFieldRow } from '../common/TextFieldRow';
import { CharacterChip } from './CharacterChip';
import { useCustomCharacters } from './useCustomCharacters';

const COLUMN_COUNT = 3;

function splitIntoRows(characters: string[]): string[][] {
  return Array.from(
    { length: Math.ceil(characters.length / COLUMN_COUNT) },
    (_, rowIndex) =>
      characters.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );
}

export function DiacriticPickerScreen({
  navigation,
  route,
}: ScreenProps<'DiacriticPicker'>): ReactElement {
  const { languageCode, digit } = route.params;
  const { t } = useTranslation();
  const { showStatus } = useDialogs();
  const { characters, saveCharacters } = useCustomCharacters(route.params);
  const [typedText, setTypedText] = useState('');
  const cycle = new Set([
    ...getLanguage(languageCode).keyMap[digit],
    ...characters,
  ]);
  const choices = new Set([
    ...listDiacriticChoices(languageCode, digit),
    ...characters,
  ]);

  /** Returns false if the key has no room for `text`. */
  function addCharacters(text: string): boolean {
    const result = appendCustomCharacters(
      { languageCode, digit, characters },
      text,
    );
    if (result.isValid) {
      saveCharacters(result.value);
    } else {
      showStatus({
        icon: 'alert-outline',
        accent: 'amber',
        title: t('settings.diacritics.tooManyCharacters', {
          limit: MAX_CUSTOM_CHARACTER_COUNT,
        }),
      });
    }
    return result.isValid;
  }

  function renderChip(character: string): ReactElement {
    const isSelected = characters.includes(character);
    return (
      <CharacterChip
        key={character}
        character={character}
        isSelected={isSelected}
        onPress={() =>
          isSelected
            ? saveCharacters(characters.filter(other => other !== character))
            : addCharacters(character)
        }
      />
    );
  }

  return (
    <ScalingList title={t('settings.diacritics.key', { digit })}>
      <Paragraph variant="body">{[...cycle].join(' ')}</Paragraph>
      {splitIntoRows([...choices]).map(row => (
        <ControlGroup key={row[0]}>{row.map(renderChip)}</ControlGroup>
      ))}
      <TextFieldRow
        label={t('settings.diacritics.other')}
        kind="word"
        value={typedText}
        onChangeText={setTypedText}
        onSubmit={text => setTypedText(addCharacters(text) ? '' : text)}
      />
      {characters.length > 1 && (
        <Row
          icon="sort"
          accent="violet"
          label={t('settings.diacritics.order')}
          detail={characters.join(' ')}
          onPress={() => navigation.navigate('DiacriticOrder', route.params)}
        />
      )}
    </ScalingList>
  );
}
