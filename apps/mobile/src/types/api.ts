import type { components } from './api.generated';

/** The server's schemas by name, for example `Schemas['NotePublic']`. */
export type Schemas = components['schemas'];
