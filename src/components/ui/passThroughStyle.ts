import { StyleSheet } from 'react-native';

/** Lets touches through a view but not through its children. Tailwind has no class for this. */
export const PASS_THROUGH_STYLE = StyleSheet.create({ view: { pointerEvents: 'box-none' } }).view;
