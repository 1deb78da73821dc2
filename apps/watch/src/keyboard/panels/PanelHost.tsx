import { lazy, Suspense, type ReactElement, type ReactNode } from 'react';
import type { PanelProps } from './panelProps';

/** Each loads on first use. Its name is that of the `KeyboardDestination` or `TrailingChip` that opens it. */
const PANELS = {
  symbols: lazy(async () => ({
    default: (await import('./SymbolPanel')).SymbolPanel,
  })),
  emoji: lazy(async () => ({
    default: (await import('../../emoji/EmojiPanel')).EmojiPanel,
  })),
  voice: lazy(async () => ({
    default: (await import('../../voice/VoicePanel')).VoicePanel,
  })),
  translate: lazy(async () => ({
    default: (await import('../../translate/TranslatePanel')).TranslatePanel,
  })),
  addWord: lazy(async () => ({
    default: (await import('./AddWordPanel')).AddWordPanel,
  })),
  installLanguage: lazy(async () => ({
    default: (await import('./InstallLanguagePanel')).InstallLanguagePanel,
  })),
};

const HideWordPanel = lazy(async () => ({
  default: (await import('./HideWordPanel')).HideWordPanel,
}));

type PanelName = keyof typeof PANELS;

export type PanelRoute =
  | { name: PanelName }
  | { name: 'hideWord'; word: string };

function renderPanel(route: PanelRoute, panelProps: PanelProps): ReactElement {
  if (route.name === 'hideWord') {
    return <HideWordPanel word={route.word} onClose={panelProps.onClose} />;
  }
  const Panel = PANELS[route.name];
  return <Panel {...panelProps} />;
}

interface PanelHostProps extends PanelProps {
  route: PanelRoute | null;
  /** Shown while `route` is null. */
  children: ReactNode;
}

export function PanelHost({
  route,
  children,
  ...panelProps
}: PanelHostProps): ReactElement {
  return (
    <Suspense>{route ? renderPanel(route, panelProps) : children}</Suspense>
  );
}
