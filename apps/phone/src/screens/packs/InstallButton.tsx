import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LanguageListItem } from '../../../../../src/hooks/useLanguageList';
import { Button } from '../../components/Button';
import { usePairingGuard } from '../../hooks/usePairingGuard';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';

/** A longer label, such as "Installieren", leaves too little width for the language name. */
const MAX_LABEL_LENGTH = 8;

interface InstallButtonProps {
  language: LanguageListItem;
}

export function InstallButton({
  language: { code, name },
}: InstallButtonProps): ReactElement {
  const { t } = useTranslation();
  const { companion } = usePhoneRuntime();
  const runIfPaired = usePairingGuard();
  const label = t('common.install');
  const isIconOnly = label.length > MAX_LABEL_LENGTH;
  return (
    <Button
      variant="tonal"
      isCompact
      icon={isIconOnly ? 'download' : undefined}
      label={isIconOnly ? '' : label}
      accessibilityLabel={t('phone.packs.install', { language: name })}
      onPress={() => runIfPaired(() => companion.installPack(code))}
    />
  );
}
