import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A translucent surface: the system's glass where it exists, otherwise `fallbackStyle`. */
export interface GlassViewProps {
  colorScheme: 'light' | 'dark';
  style: StyleProp<ViewStyle>;
  fallbackStyle: StyleProp<ViewStyle>;
  children?: ReactNode;
}
