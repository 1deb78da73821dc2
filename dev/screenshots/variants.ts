import type { PreviewOptions } from '../preview/previewOptions';
import type { Scene } from './scene';

export interface Variant {
  name: string;
  device: Scene['device'];
  options: Partial<PreviewOptions>;
  colorScheme?: 'light' | 'dark';
}

export const VARIANTS: Variant[] = [
  { name: 'round-192', device: 'watch', options: { screen: 'round-192' } },
  { name: 'round-227', device: 'watch', options: { screen: 'round-227' } },
  { name: 'square-200', device: 'watch', options: { screen: 'square-200' } },
  {
    name: 'phone-light',
    device: 'phone',
    options: { phoneWidth: '360' },
    colorScheme: 'light',
  },
  {
    name: 'phone-dark',
    device: 'phone',
    options: { phoneWidth: '412' },
    colorScheme: 'dark',
  },
];
