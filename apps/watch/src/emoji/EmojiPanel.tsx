import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { memoizeByIdentity } from '../../../../src/core/common/memoizeByIdentity';
import type { WatchServices } from '../../../../src/core/device/services';
import {
  loadEmojiCatalog,
  type EmojiCatalog,
} from '../../../../src/core/emoji/emojiCatalog';
import type { LanguageCode } from '../../../../src/core/languages/languageCodes';
import { useAsyncValue } from '../../../../src/hooks/useAsyncValue';
import { useUiLanguage } from '../../../../src/hooks/useUiLanguage';
import { StatusView } from '../components/StatusView';
import type { PanelProps } from '../keyboard/panels/panelProps';
import { useWatchRuntime } from '../runtime/WatchProvider';
import { EmojiPicker } from './EmojiPicker';

/** The loader keeps its last catalog, so that reopening the panel parses nothing. */
const getCatalogLoader = memoizeByIdentity(
  ({ fileStorage, deviceInfo: { androidApiLevel } }: WatchServices) => {
    let cache: { uiLanguage: LanguageCode; catalog: EmojiCatalog } | undefined;
    return async (uiLanguage: LanguageCode): Promise<EmojiCatalog> => {
      if (cache?.uiLanguage !== uiLanguage) {
        const catalog = await loadEmojiCatalog({
          fileStorage,
          uiLanguage,
          androidApiLevel,
        });
        cache = { uiLanguage, catalog };
      }
      return cache.catalog;
    };
  },
);

export function EmojiPanel(panelProps: PanelProps): ReactElement {
  const { t } = useTranslation();
  const uiLanguage = useUiLanguage();
  const loadCatalog = getCatalogLoader(useWatchRuntime().services);
  const catalog = useAsyncValue(
    useCallback(() => loadCatalog(uiLanguage), [loadCatalog, uiLanguage]),
  );

  switch (catalog.status) {
    case 'loading':
      return (
        <StatusView
          isLoading
          title={t('common.loading')}
          onBack={panelProps.onClose}
        />
      );
    case 'failed':
      return (
        <StatusView
          icon="alert-circle-outline"
          accent="red"
          title={t('emoji.loadFailed')}
          action={{ label: t('common.retry'), onPress: catalog.retry }}
          onBack={panelProps.onClose}
        />
      );
    case 'loaded':
      return <EmojiPicker {...panelProps} catalog={catalog.value} />;
  }
}
