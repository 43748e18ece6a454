/** The Korean counterpart of an English catalog. Korean has no `_one` plural form. */
export type Translation<Catalog> = {
  [Key in keyof Catalog as Key extends `${string}_one` ? never : Key]: Catalog[Key] extends string
    ? string
    : Translation<Catalog[Key]>;
};
