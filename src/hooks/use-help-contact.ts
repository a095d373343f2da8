import { useState } from 'react';

import { findHelpline, type Helpline } from '@/data/helplines';
import type { HelpContact } from '@/lib/help-contacts';

import { useServices } from './use-app-context';

export function useLocalHelpline(): Helpline | undefined {
  return findHelpline(useServices().device.regionCode);
}

interface ContactOpener {
  openContact(contact: HelpContact): void;
  /** The last contact that the device could not open. */
  failedContact: HelpContact | null;
}

export function useContactOpener(): ContactOpener {
  const { device } = useServices();
  const [failedContact, setFailedContact] = useState<HelpContact | null>(null);
  return {
    failedContact,
    openContact(contact) {
      setFailedContact(null);
      device.openUrl(contact.url).catch(() => setFailedContact(contact));
    },
  };
}
