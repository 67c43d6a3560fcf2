import { refuseField } from '@laeretid/domain';
import { hashPassword } from './credentials';

// The first words that anyone would try on this product.
const OWN_WORDS = ['læretid', 'laeretid', 'lærling', 'lærebedrift', 'opplæringskontor', 'passord', 'passordet'];

/** Hashes a password that someone has chosen, unless it is among the first that a stranger would guess. */
export async function acceptNewPassword(password: string): Promise<string> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const plain = password.normalize('NFKC').toLowerCase();
  if (dictionary.passwords.includes(plain) || OWN_WORDS.includes(plain.replace(/\P{L}/gu, ''))) {
    refuseField('password', 'common_password');
  }
  return hashPassword(password);
}
