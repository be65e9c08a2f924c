/** METRO_PORT in the environment lets two checkouts serve their previews at once. */
export const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
export const SERVER_PORT = 3000;
