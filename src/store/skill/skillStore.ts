import { createStore, type StoreApi } from 'zustand/vanilla';
import { createWikipediaClient } from '../../api/wikipedia';
import {
  createActionConfirmation,
  type ActionConfirmation,
} from '../../services/actions/actionConfirmation';
import {
  fetchSkill,
  type FetchSkillOptions,
} from '../../services/skills/fetchSkill';
import { createSkillPreview } from '../../services/skills/skillPreview';
import {
  createSkillRecords,
  type SkillRecords,
} from '../../services/skills/skillRecords';
import { downloadThumbnail } from '../../services/skills/thumbnails';
import {
  createToolProvider,
  type ToolEnvironment,
} from '../../services/skills/toolProvider';
import type { Skill, SkillPreview } from '../../types/skill';
import type { ConsentRequest } from '../../types/toolPayload';
import type { ToolCallContext, ToolProvider } from '../../types/tools';
import { AppError } from '../../utils/appError';
import { createId } from '../../utils/id';
import type { StoreContext } from '../storeContext';
import { createToolApprovals, type ApprovalState } from './toolApprovals';

/** `confirmAction` and `cancelAction` take the id of the tool message. */
export interface SkillState extends ApprovalState, ActionConfirmation {
  /** Empty until `loadSkills` is called. */
  skills: Skill[];
  /** Ids of the messages whose thumbnail is being downloaded. */
  pendingThumbnailIds: string[];

  /** Reads the skills from storage on the first call. */
  loadSkills(): Skill[];
  setSkillEnabled(id: string, enabled: boolean): void;
  removeSkill(id: string): void;
  revokeDomain(id: string, host: string): void;
  /** Fetches and validates a skill without storing it. Rejects with an AppError that names the cause. */
  previewSkill(link: string, options: FetchSkillOptions): Promise<SkillPreview>;
  /** Adds the skill, or replaces its previous version. False when it could not be stored. */
  installSkill(preview: SkillPreview): boolean;
  answerConsent(messageId: string, status: 'allowed' | 'denied'): void;
  createToolProvider(): ToolProvider;
}

export function createSkillStore(context: StoreContext): StoreApi<SkillState> {
  const { services, networkClient, notices, translator } = context;

  return createStore<SkillState>((set, get, store) => {
    const { waitForAnswer, updateApproval } = createToolApprovals(store);
    let toolEnvironment: ToolEnvironment | undefined;

    function getRecords(): SkillRecords {
      return createSkillRecords(services.storage, translator);
    }

    function findSkill(id: string): Skill | undefined {
      return get()
        .loadSkills()
        .find(skill => skill.id === id);
    }

    /** Publishes `skills` only when `write` has succeeded. */
    function commitSkills(
      skills: Skill[],
      write: (records: SkillRecords) => void,
    ): boolean {
      try {
        write(getRecords());
      } catch (error) {
        notices.getState().showError(error);
        return false;
      }
      set({ skills });
      return true;
    }

    function saveSkill(skill: Skill): boolean {
      const skills = findSkill(skill.id)
        ? get().skills.map(other => (other.id === skill.id ? skill : other))
        : [...get().skills, skill];
      return commitSkills(skills, records => records.save(skill));
    }

    function updateSkill(
      id: string,
      getChanges: (skill: Skill) => Partial<Skill>,
    ): void {
      const skill = findSkill(id);
      if (skill !== undefined) {
        saveSkill({ ...skill, ...getChanges(skill) });
      }
    }

    async function authorizeHost(
      { id, name, url }: Skill,
      host: string,
      callContext: ToolCallContext,
    ): Promise<void> {
      if (findSkill(id)?.allowedDomains.includes(host)) {
        return;
      }
      const request: ConsentRequest = {
        skillName: name,
        host,
        status: 'waiting',
      };
      const answer = await waitForAnswer(
        { kind: 'consent', request },
        callContext,
      );
      // The skill may have been turned off, removed or replaced while the question was open.
      const currentSkill = findSkill(id);
      if (
        answer.request.status !== 'allowed' ||
        !currentSkill?.enabled ||
        currentSkill.url !== url
      ) {
        throw new AppError(
          'toolDomainDenied',
          `The user did not allow host=${host}`,
          { host },
        );
      }
      saveSkill({
        ...currentSkill,
        allowedDomains: [...currentSkill.allowedDomains, host],
      });
    }

    function saveThumbnail(url: string, callContext: ToolCallContext): void {
      const { messageId } = callContext;
      set({ pendingThumbnailIds: [...get().pendingThumbnailIds, messageId] });
      // The card is complete without its picture, and the network log records the failure.
      void Promise.allSettled([
        downloadThumbnail(url, context, callContext),
      ]).then(() =>
        set({
          pendingThumbnailIds: get().pendingThumbnailIds.filter(
            id => id !== messageId,
          ),
        }),
      );
    }

    function createToolEnvironment(): ToolEnvironment {
      return {
        networkClient,
        wikipedia: createWikipediaClient(networkClient, services.clock),
        getEnabledSkills: () =>
          get()
            .loadSkills()
            .filter(skill => skill.enabled),
        authorizeHost,
        saveThumbnail,
        async confirmAction(action, callContext) {
          const answer = await waitForAnswer(
            { kind: 'action', request: { action, status: 'waiting' } },
            callContext,
          );
          return answer.request;
        },
      };
    }

    return {
      skills: [],
      approvals: {},
      pendingThumbnailIds: [],
      ...createActionConfirmation(context, {
        read(messageId) {
          const approval = get().approvals[messageId];
          return approval?.kind === 'action' ? approval.request : undefined;
        },
        write: (messageId, request) =>
          updateApproval(messageId, { kind: 'action', request }),
      }),
      loadSkills() {
        if (get().skills.length === 0) {
          set({ skills: getRecords().readAll() });
        }
        return get().skills;
      },
      setSkillEnabled: (id, enabled) => updateSkill(id, () => ({ enabled })),
      revokeDomain: (id, host) =>
        updateSkill(id, skill => ({
          allowedDomains: skill.allowedDomains.filter(
            domain => domain !== host,
          ),
        })),
      removeSkill(id) {
        if (findSkill(id)?.source === 'url') {
          commitSkills(
            get().skills.filter(skill => skill.id !== id),
            records => records.remove(id),
          );
        }
      },
      async previewSkill(link, options) {
        const fetchedSkill = await fetchSkill(networkClient, link, options);
        return createSkillPreview(
          fetchedSkill,
          get().loadSkills(),
          createId(services.clock.getTime()),
        );
      },
      installSkill: ({ skill }) => saveSkill(skill),
      answerConsent(messageId, status) {
        const approval = get().approvals[messageId];
        if (approval?.kind === 'consent') {
          updateApproval(messageId, {
            kind: 'consent',
            request: { ...approval.request, status },
          });
        }
      },
      createToolProvider() {
        toolEnvironment ??= createToolEnvironment();
        return createToolProvider(toolEnvironment, services.clock.getTime());
      },
    };
  });
}
