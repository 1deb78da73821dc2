import type { Observable } from '../common/observable';

export interface AppLifecycle {
  /** True while one of the app's activities is resumed. The system keyboard alone does not count. */
  isForeground: Observable<boolean>;
  /** Keeps the screen on until every returned release function has been called. */
  keepScreenOn(): () => void;
}
