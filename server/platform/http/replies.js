// The pieces that reply schemas are made of.
import { z } from 'zod';

export const uuid = z.string().meta({ format: 'uuid' });
export const instant = z.string().meta({ format: 'date-time' });
export const date = z.string().meta({ description: 'YYYY-MM-DD' });
export const integer = z.int();
export const string = z.string();
export const boolean = z.boolean();
export const done = z.object({ ok: z.boolean() });

export const DONE = { ok: true };

export const listOf = item => z.object({ items: z.array(item), next_cursor: string.nullable() });

/** A list that is always short enough to need no second page. */
export const wholeList = items => ({ items, next_cursor: null });

export const refusalReply = z.object({
  error: z.looseObject({ code: string, message: string, fields: z.record(string, string).optional() }),
});
