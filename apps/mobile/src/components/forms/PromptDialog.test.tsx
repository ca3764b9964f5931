import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { PromptDialog } from './PromptDialog';

async function submitText(text: string) {
  const onSubmit = jest.fn();
  render(
    <PromptDialog
      isVisible
      title="Rename"
      label="Title"
      maxLength={5}
      onSubmit={onSubmit}
      onCancel={jest.fn()}
    />,
  );
  fireEvent.changeText(screen.getByLabelText('Title'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  return onSubmit;
}

it('submits the trimmed text', async () => {
  const onSubmit = await submitText('  Plan ');

  expect(onSubmit).toHaveBeenCalledWith('Plan');
});

it.each([
  ['blank', '   ', 'This can’t be empty.'],
  ['overlong', 'Rollout', 'Use at most 5 characters.'],
])('explains why %s text is not submitted', async (_description, text, expected) => {
  const onSubmit = await submitText(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(onSubmit).not.toHaveBeenCalled();
});
