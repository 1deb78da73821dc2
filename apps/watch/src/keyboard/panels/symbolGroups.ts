export const SYMBOL_GROUPS = [
  { id: 'punctuation', symbols: '@&/:()-_\'"#*+=%$.,?!;~^`[]{}<>\\|' },
  { id: 'currencies', symbols: '€£¥¢₺₹₽₩' },
  { id: 'quotes', symbols: '“”‘’„‚«»‹›¿¡–—…·•§¶†©®™№' },
  { id: 'maths', symbols: '−×÷±≠≈≤≥°‰√∞½¼¾π²³µ∑' },
  { id: 'arrows', symbols: '←→↑↓⇐⇒⇔↵' },
] as const;
