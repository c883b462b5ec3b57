import { screen } from '@testing-library/react-native';
import { sendMessage } from '../helpers/chatActions';
import { PHOTO_FIELD_LABEL, takePhoto } from '../helpers/photoActions';
import { renderTask } from '../helpers/renderApp';
import { createTestServices } from '../helpers/testServices';

test('check 5: answers a question about a new photo in airplane mode without a request', async () => {
  const services = createTestServices();
  services.network.setStatus({ isOnline: false });
  const app = await renderTask('Ask Image', { services });
  app.engine.queueReply('A sunflower in a pot.');

  await takePhoto(app);
  await sendMessage(app.user, 'what is this?', PHOTO_FIELD_LABEL);

  expect(await screen.findByText('A sunflower in a pot.')).toBeOnTheScreen();
  expect(services.transport.requests).toEqual([]);
});
