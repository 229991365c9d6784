/**
 * The keys of the English `Messages`, for a language with a single plural form: `_one` keys are
 * omitted. A missing or unknown key is a compile error.
 */
export type Translation<Messages> = {
  [Key in keyof Messages as Key extends `${string}_one` ? never : Key]: Messages[Key] extends string
    ? string
    : Translation<Messages[Key]>;
};
