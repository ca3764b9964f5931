import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useGenerateAiDraftMutation } from '@/store/composeApi';
import type { Schemas } from '@/types/api';
import type { ComposeParams, DraftContent } from '@/types/compose';
import { hasBodyText } from '@/utils/compose/draftContent';
import { buildAiDraftRequest } from '@/utils/compose/requests';

import type { UpdateContent } from './useDraftContent';

type AiRequest = Schemas['AiDraftCreate'];
export type AiSuggestion = Schemas['AiDraftPublic'];
export type AiTone = NonNullable<AiRequest['tone']>;

export interface AiAssistState {
  status: 'idle' | 'generating' | 'suggested' | 'failed';
  /** The latest suggestion, which a failed revision keeps. */
  suggestion: AiSuggestion | null;
  errorCode?: string;
}

interface Acceptance {
  suggestion: AiSuggestion;
  previousFields: Pick<DraftContent, 'bodyHtml' | 'subject' | 'aiAssisted'>;
}

interface AiAssistOptions {
  content: DraftContent;
  params: ComposeParams;
  updateContent: UpdateContent;
  setEditorHtml(html: string): void;
}

const IDLE_STATE: AiAssistState = { status: 'idle', suggestion: null };

/** A suggestion changes the draft only when the user accepts it, and never its recipients. */
export function useAiAssist({ content, params, updateContent, setEditorHtml }: AiAssistOptions) {
  const [generateAiDraft] = useGenerateAiDraftMutation();
  // A resumed draft keeps the user's text in view.
  const [startsWithAi] = useState(Boolean(params.startWithAi) && !hasBodyText(content));
  const [state, setState] = useState<AiAssistState>(
    startsWithAi ? { status: 'generating', suggestion: null } : IDLE_STATE,
  );
  const [acceptance, setAcceptance] = useState<Acceptance | null>(null);
  const latestRequest = useRef<AiRequest | null>(null);

  async function runRequest(request: AiRequest): Promise<void> {
    latestRequest.current = request;
    const { data, error } = await generateAiDraft(request);
    if (latestRequest.current !== request) return;
    setState(({ suggestion }) =>
      data
        ? {
            status: 'suggested',
            suggestion: { ...data, subject: data.subject ?? suggestion?.subject ?? null },
          }
        : { status: 'failed', suggestion, errorCode: error.code },
    );
  }

  function startRequest(request: AiRequest): void {
    setState(({ suggestion }) => ({ status: 'generating', suggestion }));
    setAcceptance(null);
    void runRequest(request);
  }

  /** Revises the suggestion on screen, or else the user's own text. */
  function revise(fields: Pick<AiRequest, 'instruction' | 'tone'>): void {
    const bodyHtml = state.suggestion?.bodyHtml ?? content.bodyHtml;
    startRequest({ ...buildAiDraftRequest(content), bodyHtml, ...fields });
  }

  function dismiss(): void {
    latestRequest.current = null;
    setState(IDLE_STATE);
  }

  const requestFirstSuggestion = useEffectEvent(() => {
    void runRequest(buildAiDraftRequest(content));
  });
  useEffect(() => {
    if (startsWithAi) requestFirstSuggestion();
  }, [startsWithAi]);

  return {
    state,
    canUndoAccept: acceptance !== null,
    dismiss,
    submitInstruction: (instruction: string) => revise({ instruction }),
    applyTone: (tone: AiTone) => revise({ tone }),
    regenerate: () => startRequest({ ...buildAiDraftRequest(content), ...latestRequest.current }),
    /** Returns the content with the suggestion in it. */
    accept(): DraftContent {
      const { suggestion } = state;
      if (!suggestion) return content;
      const { bodyHtml, subject, aiAssisted } = content;
      const fields = {
        bodyHtml: suggestion.bodyHtml,
        subject: subject.trim() ? subject : (suggestion.subject ?? ''),
        aiAssisted: true,
      };
      setAcceptance({ suggestion, previousFields: { bodyHtml, subject, aiAssisted } });
      setState(IDLE_STATE);
      updateContent(() => fields);
      setEditorHtml(fields.bodyHtml);
      return { ...content, ...fields };
    },
    undoAccept(): void {
      if (!acceptance) return;
      updateContent(() => acceptance.previousFields);
      setEditorHtml(acceptance.previousFields.bodyHtml);
      setState({ status: 'suggested', suggestion: acceptance.suggestion });
      setAcceptance(null);
    },
    /** Call it on each edit, since undoing Accept afterwards would lose that edit. */
    endUndo: () => setAcceptance(null),
  };
}
