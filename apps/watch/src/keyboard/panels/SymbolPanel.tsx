import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../../src/components/AppText';
import { darkColors } from '../../../../../src/theme/colors';
import { fonts } from '../../../../../src/theme/typography';
import { HapticPressable } from '../../components/HapticPressable';
import { useWatchScreen } from '../../components/useWatchScreen';
import { CharacterGrid } from './CharacterGrid';
import { getCellSize } from './gridRows';
import type { PanelProps } from './panelProps';
import { PanelToolbar } from './PanelToolbar';
import { SYMBOL_GROUPS } from './symbolGroups';
import { ToolbarButton } from './ToolbarButton';

const FONT_SIZE_RATIO = 0.52;

export function SymbolPanel({ controller, onClose }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const cellSize = getCellSize(useWatchScreen());
  const sections = SYMBOL_GROUPS.map(({ id, symbols }) => ({
    id,
    title: t(`keyboard.symbols.${id}`),
    characters: [...symbols],
  }));

  function insertSymbol(symbol: string): void {
    controller.insertSymbol(symbol);
    onClose();
  }

  function renderSymbol(symbol: string): ReactElement {
    return (
      <HapticPressable
        key={symbol}
        aria-label={symbol}
        style={cellSize}
        onPress={() => insertSymbol(symbol)}
      >
        {({ pressed }) => (
          <View style={[styles.key, pressed && styles.pressedKey]}>
            <AppText
              aria-hidden
              allowFontScaling={false}
              style={[
                styles.symbol,
                { fontSize: cellSize.height * FONT_SIZE_RATIO },
              ]}
            >
              {symbol}
            </AppText>
          </View>
        )}
      </HapticPressable>
    );
  }

  return (
    <CharacterGrid sections={sections} renderCell={renderSymbol}>
      <PanelToolbar>
        <ToolbarButton
          testID="panel-back"
          icon="keyboard-outline"
          label={t('common.back')}
          onPress={onClose}
        />
      </PanelToolbar>
    </CharacterGrid>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 1.25,
    borderRadius: 10,
    backgroundColor: darkColors.surface,
  },
  pressedKey: { backgroundColor: darkColors.primary },
  symbol: { color: darkColors.text, fontFamily: fonts.semiBold },
});
