export { CharacterCounter } from './CharacterCounter';
export { LengthNotice } from './LengthNotice';
export { PromptDialog } from './PromptDialog';
export { TextField } from './TextField';
export { UnsavedChangesDialog } from './UnsavedChangesDialog';
