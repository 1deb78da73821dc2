import {
  createContext,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { useRequiredContext } from '../../../../src/hooks/useRequiredContext';

/** Holds the content of the next dialog, whose callbacks cannot be route parameters. */
export const DialogContentContext =
  createContext<RefObject<ReactElement | null> | null>(null);

/** A dialog is a route, so that it gets Back, focus and transitions like any screen. */
export function DialogScreen(): ReactElement | null {
  const contentRef = useRequiredContext(DialogContentContext);
  const [content] = useState(contentRef.current);
  return content;
}
