// Plain JavaScript, because an older Node cannot run the TypeScript that follows it.
const REQUIRED_MAJOR_VERSION = 24;

if (Number.parseInt(process.versions.node, 10) < REQUIRED_MAJOR_VERSION) {
  console.error(
    `Toile needs Node ${REQUIRED_MAJOR_VERSION} or later; this is ${process.version}. ` +
      'Install it from https://nodejs.org or run `nvm install`, then run `npm ci` again.',
  );
  process.exit(1);
}
