import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { LinkRow } from '@/components/ui/link-row';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useContactOpener, useLocalHelpline } from '@/hooks/use-help-contact';
import {
  createPhoneContact,
  getHelpContacts,
  getServiceNames,
  type HelpContact,
} from '@/lib/help-contacts';
import { SPACING } from '@/theme/sizes';

import { ContactFallback } from './contact-fallback';
import { getContactLabel } from './contact-links';

const CONTACT_ICONS: Record<HelpContact['kind'], IconName> = {
  call: 'phone',
  sms: 'message',
  directory: 'globe',
};

/** Call and text buttons for the device's region, and its emergency number. */
export function ContactButtons(): ReactNode {
  const { accents, colors } = useAppTheme();
  const helpline = useLocalHelpline();
  const { openContact, failedContact } = useContactOpener();

  return (
    <View style={styles.buttons}>
      {getHelpContacts(helpline).map((contact, index) => (
        <Button
          key={contact.kind}
          label={getContactLabel(contact)}
          icon={CONTACT_ICONS[contact.kind]}
          variant={index === 0 ? 'filled' : 'outlined'}
          color={accents.teal}
          onPress={() => openContact(contact)}
        />
      ))}
      <ContactFallback contact={failedContact} />
      {helpline ? (
        <View>
          <AppText variant="caption" isMuted isCentered>
            {getServiceNames(helpline)}
          </AppText>
          <LinkRow
            isCentered
            color={colors.onSurface}
            links={[
              {
                label: `In immediate danger, call ${helpline.emergencyNumber}`,
                onPress: () => openContact(createPhoneContact('call', helpline.emergencyNumber)),
              },
            ]}
          />
        </View>
      ) : (
        <AppText variant="caption" isCentered>
          In immediate danger, call your local emergency number.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.md },
});
