interface TextTree {
  [key: string]: string | TextTree;
}

/** The same keys as `Tree`; any text may have a singular form under `<key>_one`. */
type EnglishTree<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends string ? string : EnglishTree<Tree[Key]>;
} & {
  [Key in keyof Tree & string as `${Key}_one`]?: string;
};

type PartialTree<Tree> = { [Key in keyof Tree]?: Tree[Key] extends string ? string : PartialTree<Tree[Key]> };

export interface Translations<Tree> {
  /** Addresses the reader as "siz". Texts under `errors` are keyed by error code. */
  tr: Tree;
  /** The texts that differ for a student, who is addressed as "sen". */
  trInformal?: PartialTree<NoInfer<Tree>>;
  en: EnglishTree<NoInfer<Tree>>;
}

/** Makes the compiler check that both languages have the same keys. */
export function defineTranslations<Tree extends TextTree>(
  translations: Translations<Tree>,
): Translations<Tree> {
  return translations;
}
