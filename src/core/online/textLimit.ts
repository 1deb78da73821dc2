import { OnlineError } from './onlineError';

/** In code points, as the services count characters. */
export const MAX_TEXT_LENGTH = 5000;

export function assertTextLength(text: string): void {
  const { length } = [...text];
  if (length > MAX_TEXT_LENGTH) {
    throw new OnlineError(
      'textTooLong',
      `text length ${length} exceeds ${MAX_TEXT_LENGTH}`,
    );
  }
}
