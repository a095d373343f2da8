import { z } from 'zod';

export const accentNameSchema = z.enum([
  'amber',
  'rust',
  'rose',
  'violet',
  'blue',
  'teal',
  'green',
  'slate',
]);

/** Names of Phosphor icons; `PERSONA_ICONS` maps each to its component. */
export const personaIconNameSchema = z.enum([
  'Armchair',
  'Bank',
  'Books',
  'CastleTurret',
  'Cat',
  'Cheese',
  'CloudSun',
  'CompassTool',
  'Cookie',
  'Detective',
  'Dog',
  'EnvelopeOpen',
  'Feather',
  'FlagBanner',
  'FlowerLotus',
  'FlyingSaucer',
  'HandFist',
  'Horse',
  'Hourglass',
  'Lamp',
  'Lightning',
  'MaskHappy',
  'Megaphone',
  'Mountains',
  'MusicNotes',
  'Newspaper',
  'Planet',
  'RocketLaunch',
  'Sailboat',
  'Scales',
  'Scroll',
  'StarFour',
  'Strategy',
  'Sun',
  'Sword',
  'Tree',
  'Trophy',
  'Waves',
  'Wind',
  'Yarn',
]);

export type AccentName = z.infer<typeof accentNameSchema>;
export type PersonaIconName = z.infer<typeof personaIconNameSchema>;
