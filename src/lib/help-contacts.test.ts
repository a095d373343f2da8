import { describe, expect, it } from 'vitest';

import { findHelpline } from '@/data/helplines';

import { getHelpContacts, getServiceNames } from './help-contacts';

describe('getHelpContacts', () => {
  it.each([
    ['AU', ['tel:131114', 'sms:0477131114']],
    ['ZA', ['tel:0800567567']],
    ['FR', ['https://findahelpline.com']],
    [null, ['https://findahelpline.com']],
  ])('links the region %s to %j', (regionCode, expectedUrls) => {
    expect(getHelpContacts(findHelpline(regionCode)).map(({ url }) => url)).toEqual(expectedUrls);
  });

  it('keeps the spacing of the displayed number', () => {
    expect(getHelpContacts(findHelpline('GB'))[0]?.address).toBe('116 123');
  });
});

describe('getServiceNames', () => {
  it.each([
    ['GB', 'Samaritans by phone, Shout by text'],
    ['AU', 'Lifeline'],
  ])('names the services of %s', (regionCode, expectedNames) => {
    expect(getServiceNames(findHelpline(regionCode)!)).toBe(expectedNames);
  });
});
