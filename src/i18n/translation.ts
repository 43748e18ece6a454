/** The Korean counterpart of an English catalog. Korean has only the `_other` plural form. */
export type Translation<Catalog> = {
  [
    Key in keyof Catalog as Key extends `${string}_${'one' | 'two' | 'few'}` ? never : Key
  ]: Catalog[Key] extends string ? string : Translation<Catalog[Key]>;
};
