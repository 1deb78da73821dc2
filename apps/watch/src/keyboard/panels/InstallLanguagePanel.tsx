import { useEffect, useState, type ReactElement } from 'react';
import type { LanguageCode } from '../../../../../src/core/languages/languageCodes';
import { useObservable } from '../../../../../src/hooks/useObservable';
import { InstallStatusView } from '../../install/InstallStatusView';
import { PackPicker } from '../../install/PackPicker';
import { useWatchRuntime } from '../../runtime/WatchProvider';
import type { PanelProps } from './panelProps';

/**
 * Installs a pack without leaving the field. It also lists installed packs,
 * because a reinstall enables one that is off and repairs one that is damaged.
 */
export function InstallLanguagePanel({
  onClose,
}: PanelProps): ReactElement | null {
  const { packLibrary } = useWatchRuntime();
  const [languageCode, setLanguageCode] = useState<LanguageCode | null>(null);
  const installStatuses = useObservable(packLibrary.installStatuses);
  const status = languageCode && installStatuses[languageCode];
  const isInstalled = languageCode !== null && !status;

  useEffect(() => {
    if (isInstalled) {
      onClose();
    }
  }, [isInstalled, onClose]);

  function installPack(selectedCode: LanguageCode): void {
    packLibrary.installBundledPack(selectedCode);
    setLanguageCode(selectedCode);
  }

  if (languageCode === null) {
    return <PackPicker onSelect={installPack} onBack={onClose} />;
  }
  return status ? (
    <InstallStatusView
      languageCode={languageCode}
      status={status}
      onBack={onClose}
    />
  ) : null;
}
