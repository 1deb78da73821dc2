import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size: number;
  color: string;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon(props: IconProps): ReactElement {
  return <MaterialDesignIcons {...props} aria-hidden />;
}
