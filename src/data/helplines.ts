import { z } from 'zod';

const phoneNumberSchema = z.string().regex(/^\d[\d ]*\d$/);

const helplineSchema = z.object({
  regionCode: z.string().regex(/^[A-Z]{2}$/),
  regionName: z.string().min(1),
  serviceName: z.string().min(1),
  callNumber: phoneNumberSchema,
  smsNumber: phoneNumberSchema.nullable(),
  /** Set when another organisation answers the texts. */
  smsServiceName: z.string().optional(),
  emergencyNumber: phoneNumberSchema,
});

export type Helpline = z.infer<typeof helplineSchema>;

export const HELPLINE_DIRECTORY_HOST = 'findahelpline.com';

export const HELPLINES: readonly Helpline[] = z.array(helplineSchema).parse([
  {
    regionCode: 'AU',
    regionName: 'Australia',
    serviceName: 'Lifeline',
    callNumber: '13 11 14',
    smsNumber: '0477 13 11 14',
    emergencyNumber: '000',
  },
  {
    regionCode: 'CA',
    regionName: 'Canada',
    serviceName: '9-8-8 Suicide Crisis Helpline',
    callNumber: '988',
    smsNumber: '988',
    emergencyNumber: '911',
  },
  {
    regionCode: 'IN',
    regionName: 'India',
    serviceName: 'Tele-MANAS',
    callNumber: '14416',
    smsNumber: null,
    emergencyNumber: '112',
  },
  {
    regionCode: 'IE',
    regionName: 'Ireland',
    serviceName: 'Samaritans',
    callNumber: '116 123',
    smsNumber: '50808',
    smsServiceName: '50808',
    emergencyNumber: '112',
  },
  {
    regionCode: 'NZ',
    regionName: 'New Zealand',
    serviceName: '1737',
    callNumber: '1737',
    smsNumber: '1737',
    emergencyNumber: '111',
  },
  {
    regionCode: 'SG',
    regionName: 'Singapore',
    serviceName: 'Samaritans of Singapore',
    callNumber: '1767',
    smsNumber: null,
    emergencyNumber: '995',
  },
  {
    regionCode: 'ZA',
    regionName: 'South Africa',
    serviceName: 'SADAG',
    callNumber: '0800 567 567',
    smsNumber: null,
    emergencyNumber: '112',
  },
  {
    regionCode: 'GB',
    regionName: 'United Kingdom',
    serviceName: 'Samaritans',
    callNumber: '116 123',
    smsNumber: '85258',
    smsServiceName: 'Shout',
    emergencyNumber: '999',
  },
  {
    regionCode: 'US',
    regionName: 'United States',
    serviceName: '988 Suicide & Crisis Lifeline',
    callNumber: '988',
    smsNumber: '988',
    emergencyNumber: '911',
  },
]);

export function findHelpline(regionCode: string | null): Helpline | undefined {
  return HELPLINES.find((helpline) => helpline.regionCode === regionCode?.toUpperCase());
}
