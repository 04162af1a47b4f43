// UK advertising rules prohibit health claims for crystals, even beside a disclaimer.
// Gemmology terms ("heat-treated", "healed fracture") and the star sign Cancer must not match.
const CONDITIONS =
  'ailments?|anxiety|arthritis|asthma|depression|diseases?|eczema|fevers?|headaches?|illness(?:es)?|' +
  'infections?|inflammation|insomnia|menopause|migraines?|nausea|pains?|symptoms?';

const BODY_FUNCTIONS =
  'blood (?:flow|pressure|sugar)|digestion|immune system|immunity|metabolism|nervous system';

const HEALTH_CLAIM_PATTERN = new RegExp(
  `\\b(?:${[
    'heal(?:s|ing|ers?)?',
    'healed(?! (?:fracture|crack|fissure))',
    'cur(?:es?|ative)',
    'remed(?:y|ies)',
    'therap(?:y|ies|eutic)',
    'medicinal',
    'detox\\w*',
    'reliev(?:es?|ed|ing)',
    '(?:aids?|boosts?|eases?|helps?(?: with| you)?|improves?|prevents?|promotes?|reduces?|treats?|fights?|good for) ' +
      '(?:your |the )?(?:cancer|circulation|colds?|eyesight|fertility|health|memory|recovery|sleep|stress)',
    '(?:stress|tension) relief',
    '(?:absorbs?|blocks?|neutralises?|(?:protects?|shields?)(?: you)? (?:against|from)) (?:EMFs?|5G|radiation)',
    CONDITIONS,
    BODY_FUNCTIONS,
  ].join('|')})\\b`,
  'i',
);

/** Returns the first phrase in `text` that states or implies a health effect, or null. */
export function findHealthClaim(text: string): string | null {
  return HEALTH_CLAIM_PATTERN.exec(text.replace(/\s+/g, ' '))?.[0] ?? null;
}
