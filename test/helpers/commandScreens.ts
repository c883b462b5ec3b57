import { sendMessage } from './chatActions';
import { renderCalls } from './commandReplies';
import { renderTask, type RenderedApp } from './renderApp';

const TOP_ROW = [1, 2, 3];
export const PLANT = ['plant_seed', { seed: 'sunflower', plots: TOP_ROW }];
export const WATER = ['water_plots', { plots: TOP_ROW }];
export const HARVEST = ['harvest_plots', { plots: TOP_ROW }];
export const FLASHLIGHT_ON = renderCalls(['turn_on_flashlight']);

/** Sends `command` in Tiny Garden, where the model answers with `calls`. */
export async function sendGardenCommand(
  { user, engine }: RenderedApp,
  command: string,
  ...calls
) {
  engine.queueReply(renderCalls(...calls));
  await sendMessage(user, command, 'Plant, water or harvest');
}

/** Opens Mobile Actions and sends a command that the model answers with `modelOutput`. */
export async function renderAfterCommand(modelOutput) {
  const app = await renderTask('Mobile Actions');
  app.engine.queueReply(modelOutput);
  await sendMessage(
    app.user,
    'turn on the flashlight',
    'Tell your phone what to do',
  );
  return app;
}
