/** A text, or its two forms chosen by the `count` parameter. */
export type Entry = string | { one: string; other: string };

/** A feature's texts. Its keys start with its name, so that no two files clash. */
export type Catalogue<Feature extends string> = Record<`${Feature}.${string}`, Entry>;
