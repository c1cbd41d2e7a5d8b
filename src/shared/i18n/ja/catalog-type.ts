/** Requires every key of the English `Source`, except the singular forms that Japanese lacks. */
export type JapaneseCatalog<Source> = {
  [Key in keyof Source as Key extends `${string}_one` ? never : Key]: Source[Key] extends string
    ? string
    : JapaneseCatalog<Source[Key]>;
};
