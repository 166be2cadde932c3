import { af } from 'date-fns/locale/af';
import { ar } from 'date-fns/locale/ar';
import { bg } from 'date-fns/locale/bg';
import { bn } from 'date-fns/locale/bn';
import { bs } from 'date-fns/locale/bs';
import { ca } from 'date-fns/locale/ca';
import { cs } from 'date-fns/locale/cs';
import { cy } from 'date-fns/locale/cy';
import { da } from 'date-fns/locale/da';
import { de } from 'date-fns/locale/de';
import { el } from 'date-fns/locale/el';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { et } from 'date-fns/locale/et';
import { eu } from 'date-fns/locale/eu';
import { faIR } from 'date-fns/locale/fa-IR';
import { fi } from 'date-fns/locale/fi';
import { fr } from 'date-fns/locale/fr';
import { he } from 'date-fns/locale/he';
import { hi } from 'date-fns/locale/hi';
import { hr } from 'date-fns/locale/hr';
import { hu } from 'date-fns/locale/hu';
import { hy } from 'date-fns/locale/hy';
import { id } from 'date-fns/locale/id';
import { is } from 'date-fns/locale/is';
import { it } from 'date-fns/locale/it';
import { ja } from 'date-fns/locale/ja';
import { ka } from 'date-fns/locale/ka';
import { ko } from 'date-fns/locale/ko';
import { lt } from 'date-fns/locale/lt';
import { lv } from 'date-fns/locale/lv';
import { ms } from 'date-fns/locale/ms';
import { nb } from 'date-fns/locale/nb';
import { nl } from 'date-fns/locale/nl';
import { nn } from 'date-fns/locale/nn';
import { pl } from 'date-fns/locale/pl';
import { pt } from 'date-fns/locale/pt';
import { ptBR } from 'date-fns/locale/pt-BR';
import { ro } from 'date-fns/locale/ro';
import { ru } from 'date-fns/locale/ru';
import { sk } from 'date-fns/locale/sk';
import { sl } from 'date-fns/locale/sl';
import { sq } from 'date-fns/locale/sq';
import { sr } from 'date-fns/locale/sr';
import { sv } from 'date-fns/locale/sv';
import { ta } from 'date-fns/locale/ta';
import { th } from 'date-fns/locale/th';
import { tr } from 'date-fns/locale/tr';
import { uk } from 'date-fns/locale/uk';
import { vi } from 'date-fns/locale/vi';
import { zhCN } from 'date-fns/locale/zh-CN';
import { zhTW } from 'date-fns/locale/zh-TW';

/** The date-fns locale of each interface language. */
export const DATE_LOCALES = [
  af,
  ar,
  bg,
  bn,
  bs,
  ca,
  cs,
  cy,
  da,
  de,
  el,
  enGB,
  es,
  et,
  eu,
  faIR,
  fi,
  fr,
  he,
  hi,
  hr,
  hu,
  hy,
  id,
  is,
  it,
  ja,
  ka,
  ko,
  lt,
  lv,
  ms,
  nb,
  nl,
  nn,
  pl,
  pt,
  ptBR,
  ro,
  ru,
  sk,
  sl,
  sq,
  sr,
  sv,
  ta,
  th,
  tr,
  uk,
  vi,
  zhCN,
  zhTW,
];
