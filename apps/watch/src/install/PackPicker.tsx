import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LanguageCode } from '../../../../src/core/languages/languageCodes';
import { getLanguage } from '../../../../src/core/languages/languages';
import { getBundledPack } from '../../../../src/core/packs/packCatalog';
import { useLanguageList } from '../../../../src/hooks/useLanguageList';
import { useObservable } from '../../../../src/hooks/useObservable';
import { formatFileSize } from '../../../../src/localization/formatters';
import { Row } from '../components/Row';
import { ScalingList } from '../components/ScalingList';
import { useWatchRuntime } from '../runtime/WatchProvider';
import { useSuggestedLanguageCodes } from './useSuggestedLanguageCodes';

interface PackPickerProps {
  excludedCodes?: readonly LanguageCode[];
  onSelect: (languageCode: LanguageCode) => void;
  onBack?: () => void;
}

/** Lists the bundled packs: the suggested ones, then the others by name. */
export function PackPicker({
  excludedCodes = [],
  onSelect,
  onBack,
}: PackPickerProps): ReactElement {
  const { t } = useTranslation();
  const { packLibrary, services } = useWatchRuntime();
  const installStatuses = useObservable(packLibrary.installStatuses);
  const suggestedCodes = useSuggestedLanguageCodes();
  const otherCodes = useLanguageList(services.fileStorage)
    .map(({ code }) => code)
    .filter(code => !suggestedCodes.includes(code));

  function renderPack(code: LanguageCode): ReactElement {
    const state = installStatuses[code]?.state;
    return (
      <Row
        key={code}
        icon={state === 'failed' ? 'refresh' : 'download'}
        accent={state === 'failed' ? 'red' : 'blue'}
        variant={suggestedCodes.includes(code) ? 'tinted' : 'default'}
        label={getLanguage(code).name}
        detail={
          state
            ? t(`settings.install.${state}`)
            : formatFileSize(getBundledPack(code).archiveSize, t)
        }
        onPress={() => onSelect(code)}
      />
    );
  }

  return (
    <ScalingList
      title={t('settings.languages.add')}
      items={[...suggestedCodes, ...otherCodes].filter(
        code => !excludedCodes.includes(code),
      )}
      renderItem={renderPack}
      onBack={onBack}
    />
  );
}
