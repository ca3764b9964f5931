import { SignOutButton } from '@/components/account/SignOutButton';
import { Header, ListGroup, ListRow, Screen } from '@/components/common';
import { AppearanceRow } from '@/components/settings/AppearanceRow';
import { AppLockRow } from '@/components/settings/AppLockRow';
import { MailConnectionRow } from '@/components/settings/MailConnectionRow';
import { MemoriesRow } from '@/components/settings/MemoriesRow';
import { NotificationsRow } from '@/components/settings/NotificationsRow';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SenderRulesRow } from '@/components/settings/SenderRulesRow';
import { TeamRow } from '@/components/settings/TeamRow';
import { useProfile } from '@/hooks/useAccount';
import { useRootNavigation } from '@/navigation/navigators';

export function SettingsScreen() {
  const navigation = useRootNavigation();
  const profile = useProfile();

  return (
    <Screen isScrollable header={<Header title="Settings" />}>
      {profile && <ProfileCard profile={profile} />}
      <ListGroup>
        <MailConnectionRow onPress={() => navigation.navigate('MailConnect')} />
        <SenderRulesRow onPress={() => navigation.navigate('SenderRules')} />
        <MemoriesRow onPress={() => navigation.navigate('Memories')} />
        <ListRow
          icon="create-outline"
          title="Signature"
          onPress={() => navigation.navigate('Signature')}
        />
      </ListGroup>
      <ListGroup>
        <AppLockRow />
        <NotificationsRow />
        <AppearanceRow />
      </ListGroup>
      <ListGroup>
        {profile?.role === 'admin' && <TeamRow onPress={() => navigation.navigate('Team')} />}
        <ListRow
          icon="megaphone-outline"
          title="Feedback"
          onPress={() => navigation.navigate('Feedback')}
        />
      </ListGroup>
      <SignOutButton />
    </Screen>
  );
}
