/** The server enforces the same limits. Lengths are in code points. */
export const MAX_MESSAGE_LENGTH = 8_000;
export const MAX_CONVERSATION_TITLE_LENGTH = 120;
export const MAX_FACT_LENGTH = 300;
export const MAX_MEMORY_COUNT = 500;

export const PLAN_MY_DAY_PROMPT = 'Plan my day';

export const STARTER_PROMPTS = [
  { text: 'Draft a status update', icon: 'create-outline' },
  { text: 'Who owes me a reply?', icon: 'hourglass-outline' },
  { text: 'What needs me today?', icon: 'file-tray-outline' },
  { text: PLAN_MY_DAY_PROMPT, icon: 'sunny-outline' },
] as const;
