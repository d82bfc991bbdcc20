/** The first element of the key of every query whose result changes with the user's own music. */
export const CATALOG_QUERY_KEY = 'catalog';
