export const LANGUAGES = ['en', 'es', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The locale that writes a language's dates and numbers where no device names a region. */
export const DEFAULT_LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES', it: 'it-IT' };

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

/** The dotted keys of a catalogue. `shifts_one` and `shifts_other` are the one key `shifts`. */
export type KeyOf<Catalogue> = {
  [Key in keyof Catalogue & string]: Catalogue[Key] extends string
    ? WithoutPlural<Key>
    : `${Key}.${KeyOf<Catalogue[Key]>}`;
}[keyof Catalogue & string];

export type Translate<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>,
) => string;
