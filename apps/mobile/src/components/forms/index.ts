export { CharacterCounter } from './CharacterCounter';
export { PromptDialog } from './PromptDialog';
export { TextField } from './TextField';
export { UnsavedChangesDialog } from './UnsavedChangesDialog';
