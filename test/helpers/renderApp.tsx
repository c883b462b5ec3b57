import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import { flushPromises, type ModelSetup } from './testRuntime';
import {
  createRelaunchServices,
  createTestServices,
  installModel,
  type TestServices,
} from './testServices';

export type User = ReturnType<typeof userEvent.setup>;

export interface RenderedApp {
  services: TestServices;
  engine: TestServices['engine'];
  user: User;
  /** Kills the app and launches it on a copy of its disk, which `prepare` may change first. */
  restart(prepare?: (services: TestServices) => void): Promise<RenderedApp>;
}

/** Runs `action` on a stand-in and renders everything that follows from it without a timer. */
export async function actAndFlush(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
    await flushPromises();
  });
}

/** Launches the real app on Home. For fake timers, call `jest.useFakeTimers()` first. */
export async function renderApp(
  services = createTestServices(),
): Promise<RenderedApp> {
  const { unmount } = render(<App services={services} />);
  await actAndFlush();
  return {
    services,
    engine: services.engine,
    user: userEvent.setup(),
    async restart(prepare) {
      const nextServices = createRelaunchServices(services);
      unmount();
      prepare?.(nextServices);
      return renderApp(nextServices);
    },
  };
}

function matchPrefix(prefix: string): RegExp {
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** Presses a tile on Home, such as `AI Chat`. */
export async function pressTile(user: User, tileName: string): Promise<void> {
  await user.press(
    await screen.findByRole('button', { name: matchPrefix(tileName) }),
  );
}

/** From Home: the tile, then the ready model in the picker, which loads it and opens the task. */
export async function openTask(
  user: User,
  tileName: string,
  modelName = 'Gemma 4 E2B',
): Promise<void> {
  await pressTile(user, tileName);
  // The picker is drawn last, above Home, whose banner may name the same model.
  const modelButtons = await screen.findAllByRole('button', {
    name: matchPrefix(modelName),
  });
  await user.press(modelButtons.at(-1)!);
  await actAndFlush();
}

/** Installs a model, launches the app and opens the task of `tileName` with that model. */
export async function renderTask(
  tileName: string,
  { services = createTestServices(), catalogId, modelChanges }: ModelSetup = {},
) {
  const model = installModel(services, catalogId, modelChanges);
  const app = await renderApp(services);
  await openTask(app.user, tileName, model.name);
  return { ...app, model };
}
