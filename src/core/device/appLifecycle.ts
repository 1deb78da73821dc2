import type { Observable } from '../common/observable';

export interface AppLifecycle {
  /** True while one of the app's activities is resumed or its keyboard is shown. */
  isForeground: Observable<boolean>;
  /** Keeps the screen on until every returned release function has been called. */
  keepScreenOn(): () => void;
}
