import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { HELPLINES } from '@/data/helplines';
import { useAppTheme } from '@/hooks/use-app-theme';
import { DIRECTORY_CONTACT, getHelpContacts, getServiceNames } from '@/lib/help-contacts';
import { SPACING } from '@/theme/sizes';

import { ContactLinks } from './contact-links';

const ENTRIES = [
  ...HELPLINES.map((helpline) => ({
    title: helpline.regionName,
    description: `${getServiceNames(helpline)} · Emergency ${helpline.emergencyNumber}`,
    contacts: getHelpContacts(helpline),
  })),
  { title: 'Anywhere else', description: DIRECTORY_CONTACT.address, contacts: [DIRECTORY_CONTACT] },
];

export function HelplineList(): ReactNode {
  const { accents, colors } = useAppTheme();
  return (
    <View>
      {ENTRIES.map(({ title, description, contacts }) => (
        <View key={title} style={[styles.entry, { borderTopColor: colors.outlineVariant }]}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" isMuted>
            {description}
          </AppText>
          <ContactLinks contacts={contacts} color={accents.teal} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { paddingTop: SPACING.md, borderTopWidth: 1 },
});
