import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
export const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve('expo/bin/cli'));
