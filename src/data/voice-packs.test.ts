import { describe, expect, it } from 'vitest';

import { findPersona, PERSONAS } from './personas';
import { packIdSchema, VOICE_PACKS } from './voice-packs';

describe('VOICE_PACKS', () => {
  it('holds one pack for each pack id', () => {
    expect(VOICE_PACKS.map(({ id }) => id)).toEqual(packIdSchema.options);
  });

  it('gives each pack a unique accent', () => {
    expect(new Set(VOICE_PACKS.map(({ accent }) => accent)).size).toBe(VOICE_PACKS.length);
  });
});

describe.each(VOICE_PACKS)('the $id pack', (pack) => {
  it('has a product id that ends with its id', () => {
    expect(pack.productId).toBe(`app.otherwise.journal.pack.${pack.id}`);
  });

  it('lists exactly the personas whose packId is its id', () => {
    const packPersonas = PERSONAS.filter(({ packId }) => packId === pack.id);
    expect(pack.personaIds).toEqual(packPersonas.map(({ id }) => id));
  });

  it('shares its accent with its personas', () => {
    const accents = pack.personaIds.map((id) => findPersona(id)?.accent);
    expect(new Set(accents)).toEqual(new Set([pack.accent]));
  });
});
