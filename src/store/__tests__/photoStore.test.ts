import { startRuntime } from '../../../test/helpers/testRuntime';

test('opens the gallery once on a double tap', async () => {
  const { stores, services } = startRuntime();
  const pickPhoto = jest.spyOn(services.pickers, 'pickPhoto');
  const photo = stores.photo.getState();

  await Promise.all([photo.pickPhoto(), photo.pickPhoto()]);

  expect(pickPhoto).toHaveBeenCalledTimes(1);
});
