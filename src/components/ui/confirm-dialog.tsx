import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { useAppTheme } from '@/hooks/use-app-theme';
import { RADIUS, SIZE, SPACING } from '@/theme/sizes';

import { AppText } from './app-text';
import { Button } from './button';
import { ModalPortal } from './modal-portal';

const MAX_HEIGHT_RATIO = 0.8;

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  description: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called on cancel, and before `onConfirm`. */
  onClose: () => void;
}

/** Asks before something is deleted. */
export function ConfirmDialog({
  isOpen,
  title,
  description,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const { colors } = useAppTheme();
  const windowSize = useWindowDimensions();
  const width = Math.min(windowSize.width - 2 * SPACING.xl, SIZE.maxDialogWidth);
  // In points: on iOS, Paper resolves a percentage against the dialog's own height.
  const maxHeight = windowSize.height * MAX_HEIGHT_RATIO;

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <ModalPortal isOpen={isOpen}>
      <Dialog
        visible={isOpen}
        onDismiss={onClose}
        style={[styles.dialog, { width, maxHeight, borderColor: colors.outline }]}
      >
        <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText isMuted>{description}</AppText>
          <View style={styles.actions}>
            <Button label="Cancel" variant="text" isSmall onPress={onClose} />
            <Button label={confirmLabel} color={colors.error} isSmall onPress={handleConfirm} />
          </View>
        </ScrollView>
      </Dialog>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
