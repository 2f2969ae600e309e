import { StyleSheet } from 'react-native';

/** The view ignores touches and its children receive them. Tailwind has no `box-none` class. */
export const PASS_THROUGH_STYLE = StyleSheet.create({ view: { pointerEvents: 'box-none' } }).view;
