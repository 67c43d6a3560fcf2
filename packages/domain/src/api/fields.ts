// The building blocks of request schemas. Each accepts its own output, so a form can send what it validated.
import { z } from 'zod';
import { isIsoDate } from '../dates';
import { languages } from '../language';
import { parseTypedNok } from '../money';
import type { ProblemCode } from '../problems';
import { limits } from './limits';

/** Names the problem that a failed check reports. */
export const reports = (code: ProblemCode) => ({ error: code });

// Neither database stores NUL or half a surrogate pair faithfully.
const isStorable = (text: string) => !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
const asOneLine = (text: string) => text.replace(/\s+/g, ' ').trim().normalize('NFC');

/** Free text, kept as typed. May be empty. */
export const text = (max: number) =>
  z.string().max(max, { abort: true }).refine(isStorable, reports('unreadable_text'));

export const requiredText = (max: number) => text(max).refine((value) => value.trim() !== '', reports('required'));

const line = text(limits.name).overwrite(asOneLine);

/** A name, a subject or a trade. */
export const name = line.min(1, reports('required'));

export const reason = requiredText(limits.reason);

export const search = line.optional();

export const id = z.guid({ error: (issue) => (issue.input ? 'invalid' : 'required') }).toLowerCase();

export const date = z
  .string()
  .min(1, { ...reports('required'), abort: true })
  .refine(isIsoDate, reports('invalid_date'))
  .meta({ format: 'date' });

export const timestamp = z.iso.datetime();

export const language = z.enum(languages);

export const email = line
  .toLowerCase()
  .min(1, { ...reports('required'), abort: true })
  .regex(/^[^\s@,;:<>()"\\]+@[^\s@,;:<>()"\\.]+(\.[^\s@,;:<>()"\\.]+)+$/, reports('invalid_email'));

export const phone = line.regex(/^\(?\+?(?:[ ()-]*\d){5,15}$/, reports('invalid_phone'));

export const money = z
  .union([z.string().max(40), z.number()])
  .transform((typed) => parseTypedNok(String(typed)))
  .pipe(z.string(reports('invalid_amount')));

/** A whole number, also as the digits that a text field holds. */
export const wholeNumber = (min: number, max: number) =>
  z
    .union([z.number(), z.string().max(20)])
    .transform((typed) => (typeof typed === 'number' ? typed : Number(/^\s*(\d+)\s*%?\s*$/.exec(typed)?.[1])))
    .refine((value) => Number.isInteger(value) && value >= min && value <= max, {
      ...reports('out_of_range'),
      params: { min, max },
    });

/** A yes or no in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

export const fileUrl = z.string().regex(/^\/api\/files\/[0-9a-f-]{36}$/, reports('unknown_file'));

/** May be left out, which changes nothing, or be null or blank, which clears it. */
export const clearable = <T extends z.ZodType>(field: T) =>
  z
    .preprocess(
      (value: z.input<T> | '' | null) => (typeof value === 'string' && value.trim() === '' ? null : value),
      field.nullable(),
    )
    .optional();

/** The reply of an action that has no record to show. */
export const nothing = z.object({});
