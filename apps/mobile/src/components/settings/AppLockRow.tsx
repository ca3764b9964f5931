import { ListRow, Switch } from '@/components/common';
import { useAppLockSetting } from '@/hooks/useAppLockSetting';

export function AppLockRow() {
  const { isEnabled, isAvailable, setEnabled } = useAppLockSetting();

  return (
    <ListRow
      icon="finger-print"
      title="App lock"
      subtitle={isAvailable ? undefined : 'Set up face or fingerprint unlock on this phone first.'}
      trailing={
        <Switch
          label="App lock"
          value={isEnabled}
          isDisabled={!isAvailable}
          onValueChange={setEnabled}
        />
      }
    />
  );
}
