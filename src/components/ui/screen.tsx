import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/hooks/use-app-theme';
import { SIZE, SPACING } from '@/theme/sizes';

interface ScreenProps {
  children: ReactNode;
  testID: string;
}

/** A page that is clear of the status bar and cut-outs, and at most `maxContentWidth` wide. */
export function Screen({ children, testID }: ScreenProps): ReactNode {
  const { colors } = useAppTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      testID={testID}
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** A `Screen` that ends at the keyboard's top edge. */
export function KeyboardScreen(props: ScreenProps): ReactNode {
  return (
    // Outermost, because it measures its distance to the keyboard from its parent's top.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen {...props} />
    </KeyboardAvoidingView>
  );
}

interface ScreenBodyProps {
  children: ReactNode;
  /** Stays below the scrolling content, within thumb reach. */
  footer?: ReactNode;
  /** The tab bar already clears the home indicator. */
  isAboveTabBar?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The scrolling content of a `Screen`. */
export function ScreenBody({
  children,
  footer,
  isAboveTabBar,
  contentStyle,
}: ScreenBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: SPACING.lg + (isAboveTabBar ? 0 : insets.bottom) };
  return (
    <>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.content, contentStyle, !footer && bottomPadding]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: SIZE.maxContentWidth, alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
