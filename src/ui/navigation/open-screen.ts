import type { InitialState } from '@react-navigation/native';
import { z } from 'zod';

import type { KeyValueStorage } from '../../services/key-value-storage';
import { isExpired } from '../../storage/cache-expiry';
import { readDocument, writeDocument, type DocumentFormat } from '../../storage/stored-document';

const OPEN_SCREEN_KEY = 'open-screen';
const OPEN_SCREEN_TTL_MS = 6 * 60 * 60 * 1_000;

// A relaunch restores only these routes, which excludes Song Detail, the Player and forms.
const tabSchema = z.enum(['Charts', 'Search', 'Favorites', 'Settings']);
const favoritesRouteSchema = z.union([
  z.object({ name: z.literal('AllSongs') }),
  z.object({ name: z.literal('Folder'), params: z.object({ folderId: z.string() }) }),
]);
const rootRouteSchema = z.object({ name: z.enum(['Queue', 'History']) });

const openScreenSchema = z.object({
  savedAt: z.iso.datetime(),
  tab: tabSchema,
  favoritesRoutes: z.array(favoritesRouteSchema),
  rootRoutes: z.array(rootRouteSchema),
});

const OPEN_SCREEN_FORMAT: DocumentFormat<z.infer<typeof openScreenSchema>> = {
  schemaVersion: 1,
  schema: openScreenSchema,
};

function selectRoutes<Route>(schema: z.ZodType<Route>, state: InitialState | undefined): Route[] {
  return state?.routes.flatMap(route => schema.safeParse(route).data ?? []) ?? [];
}

/** Stores the part of the root navigator's `state` to which a relaunch returns. */
export function writeOpenScreen(storage: KeyValueStorage, state: InitialState): Promise<void> {
  const tabState = state.routes[0]?.state;
  const tabRoute = tabState?.routes[tabState.index ?? 0];
  return writeDocument(storage, OPEN_SCREEN_KEY, OPEN_SCREEN_FORMAT, {
    savedAt: new Date().toISOString(),
    tab: tabSchema.catch('Charts').parse(tabRoute?.name),
    favoritesRoutes: selectRoutes(favoritesRouteSchema, tabRoute?.state),
    rootRoutes: selectRoutes(rootRouteSchema, state),
  });
}

/** Returns the state with which to launch, or undefined for the default screen. */
export async function readOpenScreen(storage: KeyValueStorage): Promise<InitialState | undefined> {
  const document = await readDocument(storage, OPEN_SCREEN_KEY, OPEN_SCREEN_FORMAT);
  if (document.status !== 'valid' || isExpired(document.value.savedAt, OPEN_SCREEN_TTL_MS)) {
    return undefined;
  }
  const { tab, favoritesRoutes, rootRoutes } = document.value;
  const favoritesState = { routes: [{ name: 'FolderList' }, ...favoritesRoutes] };
  const tabRoute = { name: tab, state: tab === 'Favorites' ? favoritesState : undefined };
  return { routes: [{ name: 'Main', state: { routes: [tabRoute] } }, ...rootRoutes] };
}

export function removeOpenScreen(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(OPEN_SCREEN_KEY);
}
