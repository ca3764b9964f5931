export type ComposeParamList = {
  Compose:
    | {
        draftId?: string;
        mode?: 'new' | 'reply' | 'replyAll' | 'forward';
        emailId?: string;
        startWithAi?: boolean;
        aiInstruction?: string;
        prefill?: { to?: string[]; subject?: string; bodyHtml?: string };
      }
    | undefined;
  Drafts: undefined;
  Outbox: undefined;
  Signature: undefined;
};

export function renderComposeScreens() {
  return null;
}
