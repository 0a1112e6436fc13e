// Preloaded with `--import`: prints the URL of every module that the process resolves.
import { registerHooks } from 'node:module';

registerHooks({
  resolve(specifier, context, resolveNext) {
    const result = resolveNext(specifier, context);
    console.log(`Loaded ${result.url}`);
    return result;
  },
});
