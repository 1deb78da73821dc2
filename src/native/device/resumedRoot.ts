import type { Observable } from '../../core/common/observable';
import { fromNativeEvent } from '../fromNativeEvent';
import NativeDevice from '../specs/NativeDevice';

/** The name of the React root in the resumed activity, or '' if no activity is resumed. */
export const resumedRootName: Observable<string> = {
  getValue: () => NativeDevice.getResumedRootName(),
  subscribe: fromNativeEvent(NativeDevice.onResumedRootChanged),
};
