import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { useAppStore } from '@/hooks/use-app-store';
import { useAppTheme } from '@/hooks/use-app-theme';
import { RADIUS, SIZE, SPACING } from '@/theme/sizes';

import { getToastMessage } from './toast-messages';

const TOAST_DURATION_MS = 6000;

/** Shows toasts under the header, where neither the keyboard nor the main action is. */
export function ToastHost(): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { toast, toastId, dismissToast } = useAppStore('toast', (state) => state);
  const message = toast && getToastMessage(toast);

  useEffect(() => {
    // Snackbar is a live region, which iOS does not have.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message, toastId]);

  if (!message) return null;
  return (
    <Snackbar
      key={toastId}
      testID="toast"
      visible
      duration={TOAST_DURATION_MS}
      onDismiss={dismissToast}
      elevation={0}
      wrapperStyle={[styles.wrapper, { top: insets.top + SIZE.header }]}
      style={styles.snackbar}
      contentStyle={styles.content}
    >
      <View style={styles.row}>
        <AppText color={colors.inverseOnSurface} style={styles.message}>
          {message}
        </AppText>
        <IconButton
          icon="close"
          label="Dismiss message"
          color={colors.inverseOnSurface}
          onPress={dismissToast}
        />
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    bottom: 'auto',
    paddingBottom: 0,
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
  },
  snackbar: { marginHorizontal: SPACING.lg, marginVertical: 0, borderRadius: RADIUS.card },
  content: { marginVertical: SPACING.xs, marginRight: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  message: { flex: 1, paddingVertical: SPACING.sm },
});
