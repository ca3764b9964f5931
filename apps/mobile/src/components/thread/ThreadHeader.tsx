import { useState } from 'react';

import { ActionMenu, Header, IconButton, type MenuAction } from '@/components/common';
import { SnoozeSheet } from '@/components/mail/SnoozeSheet';
import { useMailActions } from '@/hooks/mail/useMailActions';
import { useRootNavigation } from '@/navigation/navigators';
import type { Thread, TriageGroup } from '@/types/mail';
import { TRIAGE_LABELS, getOtherGroup, getReplyEmailId, isSnoozed } from '@/utils/mail/threads';

interface ThreadHeaderProps {
  thread: Thread;
  onMoved: (group: TriageGroup) => void;
  onCleared: () => void;
  onRestored: () => void;
}

export function ThreadHeader({ thread, onMoved, onCleared, onRestored }: ThreadHeaderProps) {
  const navigation = useRootNavigation();
  const actions = useMailActions();
  const [openSheet, setOpenSheet] = useState<'snooze' | 'menu' | null>(null);
  const otherGroup = getOtherGroup(thread);
  const { latestReceived } = thread;

  function createComposeAction(mode: 'replyAll' | 'forward') {
    const emailId = mode === 'forward' ? thread.latest.emailId : getReplyEmailId(thread);
    return () => navigation.navigate('Compose', { mode, emailId });
  }

  const menuActions: MenuAction[] = [
    { label: 'Reply all', icon: 'people-outline', onPress: createComposeAction('replyAll') },
    { label: 'Forward', icon: 'arrow-redo-outline', onPress: createComposeAction('forward') },
  ];
  if (latestReceived) {
    menuActions.push({
      label: 'Mark unread',
      icon: 'mail-unread-outline',
      onPress: () => {
        navigation.goBack();
        void actions.setEmailsRead([latestReceived.emailId], false);
      },
    });
  }
  if (isSnoozed(thread)) {
    menuActions.push({
      label: 'Unsnooze',
      icon: 'alarm-outline',
      onPress: () => void actions.unsnoozeThread(thread),
    });
  }
  if (latestReceived && !thread.triage) {
    menuActions.push({
      label: 'Mark not done',
      icon: 'file-tray-outline',
      onPress: () => void actions.reopenThread(thread),
    });
  }

  return (
    <>
      <Header onBack={navigation.goBack}>
        {latestReceived && (
          <>
            <IconButton
              icon="swap-horizontal"
              label={`Move to ${TRIAGE_LABELS[otherGroup]}`}
              onPress={() =>
                void actions.moveThreads([thread], otherGroup).then(() => onMoved(otherGroup))
              }
            />
            <IconButton icon="time-outline" label="Snooze" onPress={() => setOpenSheet('snooze')} />
          </>
        )}
        <IconButton
          icon="ellipsis-horizontal"
          label="More actions"
          onPress={() => setOpenSheet('menu')}
        />
      </Header>
      <SnoozeSheet
        isVisible={openSheet === 'snooze'}
        onClose={() => setOpenSheet(null)}
        onSnooze={(until) =>
          void actions.snoozeThreads([thread], until, onRestored).then(onCleared)
        }
      />
      <ActionMenu
        isVisible={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={thread.subject}
        actions={menuActions}
      />
    </>
  );
}
