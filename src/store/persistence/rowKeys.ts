const KEY_PREFIX = 'valkolakki/';

export type RowKind = 'settings' | 'history' | 'answers' | 'draft' | 'run';

/** Exists from the start of a reset until every progress row has been deleted. */
export const RESET_MARKER_KEY = `${KEY_PREFIX}reset`;

/** Every `id` is unique, so a new row can never replace one that could not be read. */
export function getRowKey(kind: RowKind, id: string): string {
  return `${KEY_PREFIX}${kind}/${id}`;
}

export function getRowId(key: string): string {
  return key.slice(key.lastIndexOf('/') + 1);
}

export function filterKeys(keys: string[], kind: RowKind): string[] {
  return keys.filter(key => key.startsWith(getRowKey(kind, ''))).sort();
}

export function isProgressKey(key: string): boolean {
  return (
    key.startsWith(KEY_PREFIX) &&
    key !== RESET_MARKER_KEY &&
    !key.startsWith(getRowKey('settings', ''))
  );
}
