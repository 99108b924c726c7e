import type { IconName } from '../ui/icons';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Dialog } from './Page';

export type MenuItem = {
  label: string;
  detail?: string;
  icon?: IconName;
  danger?: boolean;
  testID: string;
  /** Tells apart items that share a test id. */
  key?: string;
  onPress: () => void;
};

type Props = { title: string; items: readonly (MenuItem | false)[]; onClose: () => void };

/** A list of actions, which closes when one is taken. Entries that are `false` are left out. */
export function Menu({ title, items, onClose }: Props) {
  return (
    <Dialog title={title} onClose={onClose} testID="menu">
      <Panel rows>
        {items
          .filter((item) => item !== false)
          .map(({ key, danger, onPress, ...item }) => (
            <Row
              key={key ?? item.testID}
              {...item}
              tone={danger ? 'lean' : 'ink'}
              trailing={null}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </Panel>
    </Dialog>
  );
}
