import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/link-row';
import { useContactOpener } from '@/hooks/use-help-contact';
import type { HelpContact } from '@/lib/help-contacts';

import { ContactFallback } from './contact-fallback';

export function getContactLabel({ kind, address }: HelpContact): string {
  if (kind === 'directory') return 'Find a helpline near you';
  return `${kind === 'call' ? 'Call' : 'Text'} ${address}`;
}

interface ContactLinksProps {
  contacts: HelpContact[];
  color: string;
}

export function ContactLinks({ contacts, color }: ContactLinksProps): ReactNode {
  const { openContact, failedContact } = useContactOpener();
  const links = contacts.map((contact) => ({
    label: getContactLabel(contact),
    onPress: () => openContact(contact),
  }));
  return (
    <>
      <LinkRow links={links} color={color} />
      <ContactFallback contact={failedContact} />
    </>
  );
}
