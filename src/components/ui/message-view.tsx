import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/hooks/use-app-theme';
import { useIsCompact } from '@/hooks/use-window-size';
import { SIZE, SPACING } from '@/theme/sizes';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Medallion } from './medallion';

interface MessageViewProps {
  icon: IconName;
  title: string;
  description?: string;
  /** The actions. */
  children?: ReactNode;
}

/** A centred illustration, message and actions, for empty, error and closing states. */
export function MessageView({ icon, title, description, children }: MessageViewProps): ReactNode {
  const { primary } = useAppTheme().colors;
  const isCompact = useIsCompact();
  return (
    <View style={styles.view}>
      <Medallion
        size={isCompact ? 88 : 136}
        color={primary}
        renderGlyph={(size) => <Icon name={icon} color={primary} size={size} weight="duotone" />}
      />
      <AppText role="heading" variant="entry" isCentered>
        {title}
      </AppText>
      {description !== undefined && (
        <AppText isMuted isCentered>
          {description}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.maxDialogWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
