export interface Coordinates {
  lat: number;
  lon: number;
}

export interface NamedEntity {
  defaultName: string;
  /** Attested names by BCP-47 tag. */
  names: Readonly<Record<string, string | undefined>>;
}

export interface Peak extends NamedEntity, Coordinates {
  id: string;
  heightM: number;
  rangeId: string | null;
  isCustom: boolean;
  /** Further spellings, used by search and import and never displayed as the title. */
  aliases: readonly string[];
}

export interface Range extends NamedEntity {
  id: string;
}

/** A second position that counts as the peak in a GPX track. */
export interface AlternateSummit extends Coordinates {
  peakId: string;
}

export type BuiltInListId =
  | 'colorado-14ers'
  | 'adirondack-46'
  | 'alps-4000'
  | 'munros'
  | 'corbetts'
  | 'grahams'
  | 'donalds'
  | 'wainwrights'
  | 'hyakumeizan';

export interface BuiltInListDefinition {
  id: BuiltInListId;
  peakIds: readonly string[];
}

export type PeaksById = ReadonlyMap<string, Peak>;
