import {
  createJsonResponse,
  type HostResponse,
} from '../../dev/hosts/hostHandler';
import { seedSkill } from '../../dev/samples/skills';
import {
  flushPromises,
  startRuntime,
  startRuntimeWithModel,
} from './testRuntime';
import { createTestServices, type TestServices } from './testServices';

export function serveUrl(
  services: TestServices,
  url: string,
  response: HostResponse,
) {
  services.hosts.unshift(request =>
    request.url.href === url ? response : undefined,
  );
}

export function listRequestedHosts(services: TestServices) {
  return services.transport.requests.map(({ url }) => new URL(url).host);
}

export function createToolReply(name: string, toolArguments = {}) {
  return { toolCall: { name, argumentsJson: JSON.stringify(toolArguments) } };
}

/** A runtime with a loaded model, in which the skills of `manifests` are stored. */
export async function startSkillRuntime(...manifests: object[]) {
  const services = createTestServices();
  const [skill] = manifests.map(manifest => seedSkill(services, manifest));
  const runtime = await startRuntimeWithModel({ services });
  const getConversation = runtime.stores.skillsConversation.getState;
  return {
    ...runtime,
    skill,
    getConversation,
    getSkills: runtime.stores.skills.getState,
    getToolMessage: () =>
      getConversation().messages.findLast(message => message.role === 'tool'),
    /** Sends a message that the model answers with this call. Resolves when the reply has ended or is waiting. */
    async callTool(name: string, toolArguments = {}) {
      runtime.engine.queueReply(createToolReply(name, toolArguments), 'Answer');
      void getConversation().sendMessage('Question');
      await flushPromises();
    },
  };
}

export const SKILL_URL = 'https://skills.example/recipe.json';

/** A runtime without a model, with shortcuts for "Load from URL". */
export function startSkillLoading() {
  const runtime = startRuntime();
  const getSkills = runtime.stores.skills.getState;
  const previewLink = (link, redirectHosts = []) =>
    getSkills().previewSkill(link, {
      redirectHosts,
      signal: new AbortController().signal,
    });
  function previewManifest(manifest, url = SKILL_URL) {
    serveUrl(runtime.services, url, createJsonResponse(manifest));
    return previewLink(url);
  }
  async function installManifest(manifest, changes = {}) {
    const { skill } = await previewManifest(manifest);
    getSkills().installSkill({ skill: { ...skill, ...changes } });
    return skill;
  }
  return {
    ...runtime,
    getSkills,
    previewLink,
    previewManifest,
    installManifest,
  };
}
