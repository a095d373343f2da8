import { describe, expect, it } from 'vitest';

import { findHelpline, HELPLINES } from './helplines';

/** Region, service, SMS service, call, SMS and emergency number. */
const EXPECTED_ROWS = [
  ['US', '988 Suicide & Crisis Lifeline', undefined, '988', '988', '911'],
  ['CA', '9-8-8 Suicide Crisis Helpline', undefined, '988', '988', '911'],
  ['GB', 'Samaritans', 'Shout', '116 123', '85258', '999'],
  ['IE', 'Samaritans', '50808', '116 123', '50808', '112'],
  ['AU', 'Lifeline', undefined, '13 11 14', '0477 13 11 14', '000'],
  ['NZ', '1737', undefined, '1737', '1737', '111'],
  ['IN', 'Tele-MANAS', undefined, '14416', null, '112'],
  ['ZA', 'SADAG', undefined, '0800 567 567', null, '112'],
  ['SG', 'Samaritans of Singapore', undefined, '1767', null, '995'],
];

describe('helplines', () => {
  it('holds exactly the expected services and numbers', () => {
    const rows = HELPLINES.map((helpline) => [
      helpline.regionCode,
      helpline.serviceName,
      helpline.smsServiceName,
      helpline.callNumber,
      helpline.smsNumber,
      helpline.emergencyNumber,
    ]);
    expect(rows.sort()).toEqual([...EXPECTED_ROWS].sort());
  });

  it('finds a region whatever its case', () => {
    expect(findHelpline('nz')?.regionName).toBe('New Zealand');
  });

  it.each(['FR', null])('finds nothing for the region %s', (regionCode) => {
    expect(findHelpline(regionCode)).toBeUndefined();
  });
});
