import { z } from 'zod';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

/** A calendar date as `YYYY-MM-DD`. */
export const calendarDateSchema = z.iso.date();

/** A UTC instant, as `Date.toISOString` writes it. */
export const instantSchema = z.iso.datetime();

export const FILE_DIRECTORIES = ['photos', 'signatures', 'branding', 'reports'] as const;
export type FileDirectory = (typeof FILE_DIRECTORIES)[number];

/** A path relative to the documents directory. The pattern admits no traversal. */
export const filePathSchema = z
  .string()
  .regex(new RegExp(`^(${FILE_DIRECTORIES.join('|')})/[\\w-]{1,80}\\.(jpg|png|pdf)$`));

export const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

/** Returns the keys of `record` with their literal type. */
export function listKeys<Key extends string>(record: Record<Key, unknown>): Key[] {
  return Object.keys(record) as Key[];
}

/** Returns one `{ value, label }` option per entry of `labels`, in declaration order. */
export function listOptions<Key extends string>(
  labels: Record<Key, string>,
): { value: Key; label: string }[] {
  return listKeys(labels).map((value) => ({ value, label: labels[value] }));
}
