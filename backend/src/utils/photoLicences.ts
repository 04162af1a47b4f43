// A CC licence name may end in a version and a jurisdiction, as in "CC BY-SA 3.0 de".
const OPEN_LICENCE_PATTERN =
  /^(?:public domain|(?:CC0|CC[ -]BY(?:-SA)?)(?:[ -]\d\.\d(?:[ -][a-z]+)?)?)$/i;

/** Returns whether `licence` names the public domain, CC0, CC BY or CC BY-SA. */
export function isOpenLicence(licence: string): boolean {
  return OPEN_LICENCE_PATTERN.test(licence);
}

export function requiresAttribution(licence: string): boolean {
  return /^CC[ -]BY/i.test(licence);
}
