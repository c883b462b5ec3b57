import { screen } from '@testing-library/react-native';
import { pressButton, sendMessage } from '../../../../test/helpers/chatActions';
import {
  PHOTO_FIELD_LABEL,
  pickPhoto,
  takePhoto,
} from '../../../../test/helpers/photoActions';
import { openTask, renderTask } from '../../../../test/helpers/renderApp';

const OPEN_PHOTO = 'Open the photo full screen';

test('sends a suggested question with the picked photo', async () => {
  const app = await renderTask('Ask Image');
  await pickPhoto(app);

  await pressButton(app.user, 'What is this?');

  expect(app.engine.requests[0].prompt.messages).toEqual([
    {
      role: 'user',
      text: 'What is this?',
      media: {
        kind: 'image',
        path: expect.stringMatching(/\/images\/\w+\.jpg$/),
      },
    },
  ]);
});

test('keeps the photo visible beside its answer', async () => {
  const app = await renderTask('Ask Image');
  await pickPhoto(app);

  await sendMessage(app.user, 'What is this?', PHOTO_FIELD_LABEL);

  expect(screen.getByRole('button', { name: OPEN_PHOTO })).toBeOnTheScreen();
});

test('opens the photo full screen', async () => {
  const app = await renderTask('Ask Image');
  await pickPhoto(app);

  await pressButton(app.user, OPEN_PHOTO);

  expect(screen.getByRole('heading', { name: 'Your photo' })).toBeOnTheScreen();
});

test('keeps only the normalized copy of a photo', async () => {
  const app = await renderTask('Ask Image');

  await takePhoto(app);

  const paths = app.services.fileSystem
    .getPaths()
    .filter(path => !path.startsWith('models/'));
  expect(paths).toEqual([expect.stringMatching(/^images\//)]);
});

test('shows a photo without a question again after a restart', async () => {
  const app = await renderTask('Ask Image');
  await pickPhoto(app);

  const { user } = await app.restart();
  await openTask(user, 'Ask Image');

  expect(screen.getByRole('button', { name: OPEN_PHOTO })).toBeOnTheScreen();
});

test('captures with the flash after it is turned on', async () => {
  const { user, services } = await renderTask('Ask Image');
  await pressButton(user, 'Take a photo');

  await pressButton(user, 'Turn flash on');
  await pressButton(user, 'Take photo');

  expect(services.camera.captures).toEqual([
    { position: 'back', isFlashEnabled: true },
  ]);
});

test('captures with the front camera after a flip', async () => {
  const { user, services } = await renderTask('Ask Image');
  await pressButton(user, 'Take a photo');

  await pressButton(user, 'Flip camera');
  await pressButton(user, 'Take photo');

  expect(services.camera.captures).toEqual([
    { position: 'front', isFlashEnabled: false },
  ]);
});

test('deletes the capture on a retake', async () => {
  const { user, services } = await renderTask('Ask Image');
  await pressButton(user, 'Take a photo');
  await pressButton(user, 'Take photo');

  await pressButton(user, 'Retake');

  expect(services.fileSystem.getPaths('temporary')).toEqual([]);
});

test.each([
  ['camera', 'Take a photo', 'Camera access is off', 'Choose from gallery'],
  ['photos', 'Choose from gallery', 'Photo access is off', 'Take a photo'],
])(
  'a denied %s permission offers the settings and the other input',
  async (permission, action, title, otherAction) => {
    const { user, services } = await renderTask('Ask Image');
    services.permissions.results[permission] = 'denied';

    await pressButton(user, action);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Open settings' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: otherAction })).toBeEnabled();
  },
);

test('offers the gallery on a device without a camera', async () => {
  const { user, services } = await renderTask('Ask Image');
  services.camera.isAvailable = false;

  await pressButton(user, 'Take a photo');

  expect(screen.getByText("The camera isn't available")).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Choose from gallery' }),
  ).toBeEnabled();
});

test('explains a file that is no photo', async () => {
  const app = await renderTask('Ask Image');
  app.services.imageProcessor.isFailing = true;

  await pickPhoto(app);

  expect(
    await screen.findByText(/couldn't be opened as a photo/),
  ).toBeOnTheScreen();
});

test('explains a projector that fails to load', async () => {
  const app = await renderTask('Ask Image');
  app.engine.loadProjector = () => Promise.reject(new Error('Out of memory'));
  await pickPhoto(app);

  await pressButton(app.user, 'What is this?');

  expect(
    await screen.findByText(/reads images and audio couldn't be loaded/),
  ).toBeOnTheScreen();
});
