import { type Helpline, HELPLINE_DIRECTORY_HOST } from '@/data/helplines';

export interface HelpContact {
  kind: 'call' | 'sms' | 'directory';
  /** The number or address as a person would read and dial it. */
  address: string;
  url: string;
}

export const DIRECTORY_CONTACT: HelpContact = {
  kind: 'directory',
  address: HELPLINE_DIRECTORY_HOST,
  url: `https://${HELPLINE_DIRECTORY_HOST}`,
};

export function createPhoneContact(kind: 'call' | 'sms', phoneNumber: string): HelpContact {
  const scheme = kind === 'call' ? 'tel' : 'sms';
  return { kind, address: phoneNumber, url: `${scheme}:${phoneNumber.replaceAll(' ', '')}` };
}

/** Returns the ways to reach `helpline`, or the directory for a region without one. */
export function getHelpContacts(helpline: Helpline | undefined): HelpContact[] {
  if (!helpline) return [DIRECTORY_CONTACT];
  const callContact = createPhoneContact('call', helpline.callNumber);
  if (!helpline.smsNumber) return [callContact];
  return [callContact, createPhoneContact('sms', helpline.smsNumber)];
}

export function getServiceNames({ serviceName, smsServiceName }: Helpline): string {
  return smsServiceName ? `${serviceName} by phone, ${smsServiceName} by text` : serviceName;
}
