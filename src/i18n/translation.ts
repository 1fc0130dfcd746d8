/** The keys of an English resource, so that a translation with a missing key does not compile. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};
