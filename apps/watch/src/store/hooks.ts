import { useDispatch, useSelector } from 'react-redux';
import type { WatchState, WatchStore } from './watchStore';

export const useWatchDispatch = useDispatch.withTypes<WatchStore['dispatch']>();
export const useWatchSelector = useSelector.withTypes<WatchState>();
