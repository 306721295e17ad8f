import type { ModuleKey } from '../modules/moduleKeys.js';

export interface StarterItem {
  /** Slug, unique within its template. */
  id: string;
  label: string;
  kind: 'bool' | 'number' | 'text' | 'photo';
  /** Inclusive lower limit of a `number` item. */
  min?: number;
  /** Inclusive upper limit of a `number` item, so "below 20" is stored as 19.9. */
  max?: number;
  unit?: string;
  guidance?: string;
  allowNotApplicable?: boolean;
  /** The passing answer of a `bool` item. Defaults to true. */
  expectedValue?: boolean;
}

/** A check template that a park copies. Its limits and schedule are editable defaults. */
export interface StarterTemplate {
  /** Stable slug, unique across the library. */
  key: string;
  moduleKey: ModuleKey;
  title: string;
  summary: string;
  /** Further reading for the manager; not a citation for the limits or the schedule. */
  guidanceTitle: string;
  /** Singular type of the asset that each task covers, or null for a park-wide check. */
  assetType: string | null;
  recurrence: 'daily' | 'weekly' | 'monthly' | 'quarterly' | 'yearly' | 'on_demand';
  recurrenceInterval: number;
  /** Ascending "HH:mm" times in Europe/London. Empty when `recurrence` is `on_demand`. */
  dueTimes: string[];
  runsDuringClosedPeriod: boolean;
  items: StarterItem[];
}

/** Describes the numbered assets that park set-up creates for a counted facility. */
export interface FacilityAssetDefinition {
  moduleKey: ModuleKey;
  /** The facility's templates with this `assetType` are assigned the created assets. */
  type: string;
  /** "Hot tub" with a count of 60 produces the names "Hot tub 1" to "Hot tub 60". */
  namePrefix: string;
  countLabel: string;
  defaultCount: number;
}

/** A selectable option in park set-up that adds a group of starter templates. */
export interface StarterFacility {
  key: string;
  label: string;
  description: string;
  /** Selects the illustration; the templates may belong to other modules. */
  moduleKey: ModuleKey;
  isPreselected: boolean;
  /** No key appears in two facilities, so any selection is free of duplicates. */
  templateKeys: string[];
  /** Null when the facility is not counted. */
  asset: FacilityAssetDefinition | null;
}
