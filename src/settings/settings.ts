import { z } from 'zod';

import type { DocumentFormat } from '../storage/stored-document';

export const FAVORITE_SORTS = ['manual', 'title', 'artist', 'dateAdded', 'mostSung'] as const;

// Each field has its own fallback, so one invalid value does not reset the others.
const settingsSchema = z.object({
  textScale: z.enum(['S', 'M', 'L']).catch('M'),
  selectedBrand: z.string().nullable().catch(null),
  /** The brands of the last catalog. Saved songs have their numbers after Clear cache too. */
  knownBrands: z.array(z.string()).catch([]),
  recentSearches: z.array(z.string()).catch([]),
  voiceLocale: z.enum(['ko-KR', 'en-US']).catch('ko-KR'),
  /** By folder ID, or `all` for All songs. */
  favoriteSorts: z.record(z.string(), z.enum(FAVORITE_SORTS)).catch({}),
  /** The highest note that the user can sing, as a MIDI note number. */
  highestNote: z.int().min(0).max(127).nullable().catch(null),
  /** The folder to which the song actions save. */
  lastFolderId: z.string().nullable().catch(null),
  /** The songs that random picks have suggested on `night`, as song IDs and work IDs. */
  nightPicks: z
    .object({ night: z.iso.date(), songKeys: z.array(z.string()) })
    .nullable()
    .catch(null),
  adsRemoved: z.boolean().catch(false),
  userId: z.string().nullable().catch(null),
  userEmail: z.string().nullable().catch(null),
  /** A hash of each address that was signed in with this phone's data, the latest last. */
  previousAccountHashes: z.array(z.int()).catch([]),
  /** The server's `createdAt` of the backup that this phone last made or restored. */
  lastBackupAt: z.iso.datetime({ offset: true }).nullable().catch(null),
  /** The result of `hashContent` for that backup, and for an upload that has had no response. */
  backupHash: z.string().nullable().catch(null),
  uploadHash: z.string().nullable().catch(null),
  automaticBackup: z.enum(['unasked', 'off', 'on']).catch('unasked'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type FavoriteSort = (typeof FAVORITE_SORTS)[number];
export type TextScale = Settings['textScale'];
export type VoiceLocale = Settings['voiceLocale'];

export const SETTINGS_KEY = 'settings';
export const SETTINGS_FORMAT: DocumentFormat<Settings> = {
  schemaVersion: 2,
  schema: settingsSchema,
  migrations: { 1: settings => settings },
};
export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export const NO_BACKUP_SETTINGS = {
  lastBackupAt: null,
  backupHash: null,
  uploadHash: null,
  automaticBackup: 'unasked',
} satisfies Partial<Settings>;
