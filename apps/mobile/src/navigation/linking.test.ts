import { getStateFromPath } from '@react-navigation/native';
import { createFakePlatform } from '@test/fakePlatform';

import { createLinking } from './linking';

describe('createLinking', () => {
  const { notifications } = createFakePlatform();
  const linking = createLinking(notifications);

  it('opens a thread above the tabs, with its id decoded', () => {
    const state = getStateFromPath(`thread/${encodeURIComponent('AAQk/a+b==')}`, linking.config);

    expect(state?.routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'Thread', params: { threadId: 'AAQk/a+b==' } },
    ]);
  });

  it.each(['Compose?startWithAi=true', 'Conversation?initialPrompt=Hi', 'auth/callback?code=1'])(
    'ignores %s',
    (path) => {
      expect(getStateFromPath(path, linking.config)).toBeUndefined();
    },
  );

  it('follows a notification that is tapped while the app runs', () => {
    const listener = jest.fn();
    linking.subscribe?.(listener);
    const [tapNotification] = jest.mocked(notifications.subscribeToTaps).mock.lastCall ?? [];

    tapNotification?.('thread/42');

    expect(listener).toHaveBeenCalledWith('clearday://thread/42');
  });

  it('starts at the notification that launched the app', async () => {
    jest.mocked(notifications.takeLaunchPath).mockReturnValueOnce('thread/42');

    expect(await linking.getInitialURL?.()).toBe('clearday://thread/42');
  });
});
