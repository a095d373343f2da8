import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { OPACITY } from '@/theme/colors';
import { SIZE, SPACING } from '@/theme/sizes';

import { AppText } from './app-text';

interface LinkRowProps {
  links: { label: string; accessibilityLabel?: string; onPress: () => void }[];
  color: string;
  isCentered?: boolean;
}

/** Underlined links, each with a full-size touch target. */
export function LinkRow({ links, color, isCentered }: LinkRowProps): ReactNode {
  return (
    <View style={[styles.row, isCentered && styles.centered]}>
      {links.map(({ label, accessibilityLabel, onPress }) => (
        <Pressable
          key={label}
          role="link"
          aria-label={accessibilityLabel ?? label}
          onPress={onPress}
          style={({ pressed }) => [styles.link, pressed && styles.pressed]}
        >
          <AppText
            variant="captionStrong"
            color={color}
            isCentered={isCentered}
            style={styles.label}
          >
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', columnGap: SPACING.lg },
  centered: { justifyContent: 'center' },
  link: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pressed: { opacity: OPACITY.pressed },
  label: { textDecorationLine: 'underline' },
});
