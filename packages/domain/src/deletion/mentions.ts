import { deletedUserName } from '../people/status';

export interface Identifiers {
  name?: string | null;
  email?: string | null;
  phone?: string | null;
}

const removedDetail = '[deleted]';

const escaped = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

// A Mac writes å in a file name as a and a ring.
const inEitherForm = (text: string) => `(?:${escaped(text.normalize('NFC'))}|${escaped(text.normalize('NFD'))})`;

const LETTER = '[\\p{L}\\p{M}]';
const NAME_GAP = '[\\s_.-]{0,3}';
const DIGIT_GAP = '[^\\S\\n]?[().-]?[^\\S\\n]?';

/** Also as in a file name, as "Solberg, Emma", and before a genitive s. */
function namePattern(name: string): string {
  const parts = name.split(/[\s_.-]+/).filter(Boolean);
  const words = (parts.length > 0 ? parts : [name]).map(inEitherForm);
  const surnameFirst = `${words.at(-1)},?${NAME_GAP}${words.slice(0, -1).join(NAME_GAP)}`;
  const orders = words.length > 1 ? `${words.join(NAME_GAP)}|${surnameFirst}` : words.join('');
  return `(?<!${LETTER})(?:${orders})(?=s?(?!${LETTER}))`;
}

const emailPattern = (email: string) => `(?<![\\p{L}\\d])${inEitherForm(email)}(?![\\p{L}\\d])`;

/** The digits in any grouping, with or without the country code. */
function phonePattern(phone: string): string {
  const digits = phone.replace(/\D/g, '').replace(/^00/, '');
  const national = /^47\d{8}$/.test(digits) ? digits.slice(2) : digits;
  const prefix = `(?:\\(?(?:\\+|00)?47${DIGIT_GAP}|\\+|00)?`;
  return `(?<!\\d)${prefix}${national.split('').join(DIGIT_GAP)}(?!\\d)`;
}

/**
 * Makes a function that replaces a person's full name, e-mail and phone in a text, whatever the case.
 * `others` are names and addresses of other people and companies. One that merely contains the person's
 * (Emma Solberg-Lie, emma.solberg@another.no) is left as it is.
 */
export function mentionReplacer(person: Identifiers, others: readonly string[] = []): (text: string) => string {
  const own = [
    person.email && `(?<email>${emailPattern(person.email)})`,
    person.name && `(?<name>${namePattern(person.name)})`,
    person.phone && `(?<phone>${phonePattern(person.phone)})`,
  ].filter(Boolean);
  if (own.length === 0) return (text) => text;

  const mention = new RegExp(own.join('|'), 'iu');
  const spared = others
    .filter((other) => (mention.exec(other)?.[0].length ?? Infinity) < other.length)
    .sort((a, b) => b.length - a.length)
    .map((other) => (other.includes('@') ? emailPattern(other) : namePattern(other)));
  // The person's own address comes first, since it may begin with a spared name.
  const [first, rest] = person.email ? [own.slice(0, 1), own.slice(1)] : [[], own];
  const pattern = new RegExp([...first, ...spared, ...rest].join('|'), 'giu');

  return (text) =>
    text.replace(pattern, (found: string, ...details: unknown[]) => {
      const { name, email, phone } = details.at(-1) as Identifiers;
      return name ? deletedUserName : email || phone ? removedDetail : found;
    });
}
