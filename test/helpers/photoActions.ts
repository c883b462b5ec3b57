import { EMPTY_JPEG } from '../../dev/standIns/camera';
import { pressButton } from './chatActions';
import type { RenderedApp } from './renderApp';

export const PHOTO_FIELD_LABEL = 'Ask about this photo';

export async function takePhoto({ user }: RenderedApp): Promise<void> {
  await pressButton(user, 'Take a photo');
  await pressButton(user, 'Take photo');
  await pressButton(user, 'Use photo');
}

export async function pickPhoto(
  { user, services }: RenderedApp,
  bytes = EMPTY_JPEG,
): Promise<void> {
  services.pickers.queueResult(
    services.fileSystem.addExternalFile('IMG_0001.HEIC', bytes),
  );
  await pressButton(user, 'Choose from gallery');
}
