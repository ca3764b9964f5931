export { CharacterCounter } from './CharacterCounter';
export { PromptDialog } from './PromptDialog';
export { TextField } from './TextField';
