import { useDispatch, useSelector } from 'react-redux';
import type { PhoneState, PhoneStore } from './phoneStore';

export const usePhoneDispatch = useDispatch.withTypes<PhoneStore['dispatch']>();
export const usePhoneSelector = useSelector.withTypes<PhoneState>();
