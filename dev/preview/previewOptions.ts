import { z } from 'zod';
import { LANGUAGE_CODES } from '../../src/core/languages/languageCodes';
import { WATCH_SCREENS, type WatchScreenName } from '../fakes/fakeWatch';
import { HOST_FIELDS, type HostFieldName } from './hostFields';

export const WATCH_SCREEN_NAMES = Object.keys(
  WATCH_SCREENS,
) as WatchScreenName[];
export const HOST_FIELD_NAMES = Object.keys(HOST_FIELDS) as HostFieldName[];
export const PHONE_WIDTHS = ['360', '412'] as const;

const previewOptionsSchema = z.object({
  screen: z.enum(WATCH_SCREEN_NAMES).default('round-227'),
  field: z.enum(HOST_FIELD_NAMES).default('message'),
  /** The initial text of the host field. */
  text: z.string().default(''),
  surface: z.enum(['keyboard', 'app']).default('keyboard'),
  phoneWidth: z.enum(PHONE_WIDTHS).default('360'),
  /** The system language of both devices. */
  language: z.enum(LANGUAGE_CODES).default('en'),
  /** The system font scale of both devices. */
  fontScale: z
    .string()
    .regex(/^\d(\.\d+)?$/)
    .default('1'),
  /** What a watch without stored data starts with. */
  data: z.enum(['english', 'sample', 'none']).default('english'),
});

/** The preview's switches, which are also its URL parameters. */
export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  return previewOptionsSchema.parse(
    Object.fromEntries(new URLSearchParams(queryString)),
  );
}

export function formatPreviewUrl(options: Partial<PreviewOptions>): string {
  return `/?${new URLSearchParams(options)}`;
}
