import type { ReactNode } from 'react';

import { FeatureRow } from '@/components/ui/feature-row';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useLocalHelpline } from '@/hooks/use-help-contact';
import { DIRECTORY_CONTACT, getHelpContacts } from '@/lib/help-contacts';

import { ContactLinks } from './contact-links';

/** Short crisis guidance with the region's helpline. */
export function CrisisLine(): ReactNode {
  const { colors } = useAppTheme();
  const helpline = useLocalHelpline();
  const contacts = helpline
    ? [...getHelpContacts(helpline), DIRECTORY_CONTACT]
    : [DIRECTORY_CONTACT];
  return (
    <FeatureRow
      icon="help"
      title="In crisis right now?"
      description="Please talk to a helpline or a professional."
    >
      <ContactLinks contacts={contacts} color={colors.primary} />
    </FeatureRow>
  );
}
