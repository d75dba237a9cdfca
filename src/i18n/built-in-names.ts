import de from './catalogues/de/common.json';
import en from './catalogues/en/common.json';
import es from './catalogues/es/common.json';
import fr from './catalogues/fr/common.json';
import ja from './catalogues/ja/common.json';
import ko from './catalogues/ko/common.json';
import zhHans from './catalogues/zh-Hans/common.json';
import zhHant from './catalogues/zh-Hant/common.json';

/** A built-in category's names in all the languages. None for any other id. */
export const builtInNames = (id: string): string[] =>
  [en, zhHans, zhHant, ja, ko, es, fr, de].flatMap(
    ({ builtIn }: { builtIn: Record<string, string> }) => builtIn[id] ?? [],
  );
