import { z } from 'zod';

export const SERVICE_NAMES = ['speech', 'translation', 'correction'] as const;

export type ServiceName = (typeof SERVICE_NAMES)[number];

export interface Endpoint {
  url: string;
  key: string;
  /** Empty selects the service's default model. */
  model: string;
}

type EndpointErrorCode =
  | 'invalidUrl'
  | 'urlHasQuery'
  | 'invalidKey'
  | 'invalidModel';

export interface EndpointError {
  field: keyof Endpoint;
  code: EndpointErrorCode;
}

const MAX_FIELD_LENGTH = 2048;

// React Native's URL class does not validate. The pattern excludes credentials before the host.
const HTTPS_URL_PATTERN =
  /^https:\/\/([a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;

/** An HTTP header value must be printable ASCII. */
const KEY_PATTERN = /^[!-~]+$/;

const GOOGLE_SPEECH_URL = 'https://speech.googleapis.com/v1/speech:recognize';

export const endpointSchema = z.object({
  url: z.string().trim(),
  key: z.string().trim(),
  model: z.string().trim(),
});

/** The initial values of a form. */
export function createBlankEndpoint(service: ServiceName): Endpoint {
  const url = service === 'speech' ? GOOGLE_SPEECH_URL : '';
  return { url, key: '', model: '' };
}

export function requiresModel(service: ServiceName): boolean {
  return service === 'correction';
}

/** False also for a URL with credentials or a query, either of which could hold a key. */
export function isSecureUrl(url: string): boolean {
  return url.length <= MAX_FIELD_LENGTH && HTTPS_URL_PATTERN.test(url);
}

/** Returns at most one error per field, ignoring surrounding whitespace. */
export function findEndpointErrors(
  service: ServiceName,
  input: Endpoint,
): EndpointError[] {
  const { url, key, model } = endpointSchema.parse(input);
  const errors: EndpointError[] = [];
  if (!isSecureUrl(url)) {
    const code = url.includes('?') ? 'urlHasQuery' : 'invalidUrl';
    errors.push({ field: 'url', code });
  }
  if (key.length > MAX_FIELD_LENGTH || !KEY_PATTERN.test(key)) {
    errors.push({ field: 'key', code: 'invalidKey' });
  }
  const isModelMissing = model === '' && requiresModel(service);
  if (isModelMissing || model.length > MAX_FIELD_LENGTH) {
    errors.push({ field: 'model', code: 'invalidModel' });
  }
  return errors;
}
