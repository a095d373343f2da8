import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** A view that touch, focus and screen readers all skip while `isInert`. */
export function InertView({
  isInert,
  style,
  ...viewProps
}: ViewProps & { isInert: boolean }): ReactNode {
  // `inert` takes keyboard focus away in a browser. React Native's types do not list it.
  const inertProps = { 'aria-hidden': isInert, inert: isInert };
  return (
    <View
      collapsable={false}
      {...inertProps}
      {...viewProps}
      style={[styles.view, isInert && styles.inert, style]}
    />
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
