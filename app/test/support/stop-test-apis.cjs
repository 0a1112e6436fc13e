const { once } = require('node:events');

module.exports = async function stopTestApis() {
  await Promise.all(
    globalThis.testApis.map(({ child }) => {
      child.disconnect();
      return once(child, 'exit');
    }),
  );
};
