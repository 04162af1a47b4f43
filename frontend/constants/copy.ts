export const FOLKLORE_DISCLAIMER =
  'Folklore is presented for interest only. It is not a medical claim and does not replace medical advice.';
