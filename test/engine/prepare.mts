import { buildAddon } from './host/buildAddon';
import { getTestModelPath, TINY_MODEL_NAMES } from './models/testModels';

await buildAddon();
TINY_MODEL_NAMES.forEach(name => getTestModelPath(name));
