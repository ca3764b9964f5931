import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListGroup } from './ListGroup';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuAction {
  label: string;
  icon: IconName;
  description?: string;
  value?: string;
  /** Set it on every action of a menu that offers one choice among several. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionMenuProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
}

/** Calls `onClose`, then the `onPress` of the chosen action. */
export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps) {
  function runAction(action: MenuAction) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            role={action.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={action.isSelected}
            aria-label={[action.label, action.description, action.value].filter(Boolean).join(', ')}
            onPress={() => runAction(action)}
            style={styles.item}
          >
            <IconTile icon={action.icon} tone={action.isDestructive ? 'error' : 'primary'} />
            <View style={styles.labels}>
              <Text weight="medium" color={action.isDestructive ? 'errorText' : 'text'}>
                {action.label}
              </Text>
              {action.description ? (
                <Text variant="caption" color="mutedText">
                  {action.description}
                </Text>
              ) : null}
            </View>
            {action.value ? <Text color="mutedText">{action.value}</Text> : null}
            {action.isSelected && <Icon name="checkmark" color="primaryText" />}
          </Touchable>
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
});
