const which = require('which');

/** The Chromium that the browser tests drive: `CHROMIUM_PATH`, or else the first on PATH. */
module.exports =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome'].map((name) => which.sync(name, { nothrow: true })).find(Boolean);
