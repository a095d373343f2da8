import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useAlertAnnouncement } from '@/hooks/use-alert-announcement';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { HelpContact } from '@/lib/help-contacts';
import { RADIUS, SPACING } from '@/theme/sizes';

const INSTRUCTIONS: Record<HelpContact['kind'], string> = {
  call: 'This device could not start the call.\nFrom any phone, dial',
  sms: 'This device could not open messages.\nFrom any phone, text',
  directory: 'This device could not open the link.\nIn any browser, go to',
};

/** Shows a contact that could not be opened, as text to copy or dial elsewhere. */
export function ContactFallback({ contact }: { contact: HelpContact | null }): ReactNode {
  const { accents, colors } = useAppTheme();
  useAlertAnnouncement(contact && `${INSTRUCTIONS[contact.kind]} ${contact.address}`);
  if (!contact) return null;
  return (
    <View
      role="alert"
      style={[styles.box, { backgroundColor: colors.surface, borderColor: accents.teal }]}
    >
      <AppText variant="caption" isMuted isCentered>
        {INSTRUCTIONS[contact.kind]}
      </AppText>
      <AppText variant="entry" isCentered selectable>
        {contact.address}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACING.xs, padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.card },
});
