/** Every article by `./LANGUAGE/ID.md`. Metro bundles them all, and evaluates one when it is first asked for. */
export const articles = require.context('.', true, /\.md$/);
