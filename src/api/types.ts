import type { components } from './schema.generated';

export type Schemas = components['schemas'];

export type Edition = Schemas['Edition'];
export type IncludedTitle = Schemas['IncludedTitle'];
export type Title = Schemas['Title'];
export type TitleSummary = Schemas['TitleSummary'];
