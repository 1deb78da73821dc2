import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../../../src/components/Icon';
import type { LanguageCode } from '../../../../../src/core/languages/languageCodes';
import { getBundledPack } from '../../../../../src/core/packs/packCatalog';
import type { TransferJob } from '../../../../../src/core/transfer/transferJob';
import type { LanguageListItem } from '../../../../../src/hooks/useLanguageList';
import { formatFileSize } from '../../../../../src/localization/formatters';
import { Button } from '../../components/Button';
import { LanguageBadge } from '../../components/LanguageBadge';
import { ListRow } from '../../components/ListRow';
import { JobRow } from '../../components/transfer/JobRow';
import { useCompanionState } from '../../hooks/useCompanionState';
import { usePalette } from '../../hooks/usePalette';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';

/** A longer label, such as "Installieren", leaves too little width for the language name. */
const MAX_INSTALL_LABEL_LENGTH = 8;

/** Ignores a job that is done. */
export function findPackJob(
  jobs: readonly TransferJob[],
  languageCode: LanguageCode,
): TransferJob | undefined {
  return jobs.find(
    job =>
      job.kind === 'pack' &&
      job.languageCode === languageCode &&
      job.state !== 'done',
  );
}

interface PackRowProps {
  language: LanguageListItem;
  isInstalled: boolean;
}

export function PackRow({
  language: { code, name, translatedName },
  isInstalled,
}: PackRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { companion } = usePhoneRuntime();
  const { jobs, watchName } = useCompanionState();
  const packJob = findPackJob(jobs, code);
  const badge = <LanguageBadge languageCode={code} />;

  if (packJob) {
    return <JobRow job={packJob} title={name} leading={badge} />;
  }
  const isIconOnly = t('common.install').length > MAX_INSTALL_LABEL_LENGTH;
  const size = formatFileSize(getBundledPack(code).archiveSize, t);
  return (
    <ListRow
      title={name}
      subtitle={translatedName ? `${translatedName} · ${size}` : size}
      leading={badge}
      trailing={
        isInstalled ? (
          <View
            accessible
            role="img"
            aria-label={t('phone.packs.installed', { language: name })}
          >
            <Icon name="check-circle" size={24} color={palette.accents.green} />
          </View>
        ) : (
          <Button
            variant="tonal"
            isCompact
            icon={isIconOnly ? 'download' : undefined}
            label={isIconOnly ? '' : t('common.install')}
            accessibilityLabel={t('phone.packs.install', { language: name })}
            isDisabled={watchName === null}
            onPress={() => companion.installPack(code)}
          />
        )
      }
    />
  );
}
